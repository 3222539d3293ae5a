import { beforeEach, expect, jest, test } from "@jest/globals";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { saveCsv } from "@/lib/platform/save-csv";

const mockDisk = new Set();

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: class {
    static downloadFileAsync = jest.fn();
    constructor(folder, name) {
      this.uri = `${folder}/${name}`;
    }
    get exists() {
      return mockDisk.has(this.uri);
    }
    delete() {
      mockDisk.delete(this.uri);
    }
  },
}));

const csv = {
  url: "https://fair.example.org/transactions",
  authorization: "Bearer t",
  file_name: "Rock/Pop.csv",
};

beforeEach(() => mockDisk.clear());

test("the export is fetched as the admin, into the cache whatever the event's name, and shared", async () => {
  await saveCsv(csv);
  expect(File.downloadFileAsync).toHaveBeenCalledWith(
    csv.url,
    { uri: "file:///cache/Rock-Pop.csv" },
    {
      headers: { Authorization: "Bearer t" },
      idempotent: true,
    },
  );
  expect(shareAsync).toHaveBeenCalledWith(
    "file:///cache/Rock-Pop.csv",
    expect.objectContaining({ mimeType: "text/csv" }),
  );
});

test("half an export is an error, and is neither kept nor shared", async () => {
  File.downloadFileAsync.mockImplementationOnce(async (_url, file) => {
    mockDisk.add(file.uri);
    throw new Error("unexpected end of stream");
  });
  await expect(saveCsv(csv)).rejects.toThrow("The export could not be downloaded: unexpected end of stream");
  expect(mockDisk.size).toBe(0);
  expect(shareAsync).not.toHaveBeenCalled();
});
