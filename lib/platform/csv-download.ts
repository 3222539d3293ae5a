import { messageOf } from "../message-of";

export interface CsvDownload {
  url: string;
  /** The whole value of the Authorization header. */
  authorization: string;
  file_name: string;
}

export class DownloadFailed extends Error {
  constructor(cause: unknown) {
    super(`The export could not be downloaded: ${messageOf(cause)}`, { cause });
  }
}

/** An event's name may hold anything, and a file's name may not. */
export function safeFileName(file_name: string): string {
  return file_name.replace(/[\u0000-\u001f/\\:*?"<>|#%]/g, "-");
}
