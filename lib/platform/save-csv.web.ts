import { clock } from "./clock";
import { type CsvDownload, DownloadFailed, safeFileName } from "./csv-download";

/** The browser reads the link some time after the click, and doesn't say when. */
const link_life_ms = 60_000;

async function download({ url, authorization }: CsvDownload): Promise<Blob> {
  try {
    const response = await fetch(url, { headers: { Authorization: authorization } });
    if (!response.ok) throw new Error(`the server answered with status ${response.status}`);
    return await response.blob();
  } catch (cause) {
    throw new DownloadFailed(cause);
  }
}

/** Hands the whole export to the browser's downloads. Rejects with `DownloadFailed`, and leaves no file. */
export async function saveCsv(csv: CsvDownload): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(await download(csv));
  link.download = safeFileName(csv.file_name);
  link.click();
  clock.after(link_life_ms, () => URL.revokeObjectURL(link.href));
}
