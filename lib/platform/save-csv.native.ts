import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { type CsvDownload, DownloadFailed, safeFileName } from "./csv-download";

/** Streams the export to a file and opens the share sheet. Rejects with `DownloadFailed`, and leaves no file. */
export async function saveCsv({ url, authorization, file_name }: CsvDownload): Promise<void> {
  const file = new File(Paths.cache, safeFileName(file_name));
  try {
    await File.downloadFileAsync(url, file, { headers: { Authorization: authorization }, idempotent: true });
  } catch (cause) {
    // Android keeps the part that arrived.
    if (file.exists) file.delete();
    throw new DownloadFailed(cause);
  }
  await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}
