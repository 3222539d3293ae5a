import CRC32 from "crc-32";

/** Everything the phone stores is lines of JSON, each behind its own checksum, under a header line. */

const storage_format = 1;

const checksum_length = 8;

/**
 * iOS keeps values of up to 1,024 characters in one file that it rewrites whole, and loses a value that
 * shrinks into that file if the app dies midway. Longer values get a file each, written atomically.
 */
const min_value_length = 1025;

export interface Unsealed<Content> {
  lines: { content: Content; text: string }[];
  /** Lines that fail their checksum. */
  damaged: string[];
}

export function sealLine(content: object): string {
  const json = JSON.stringify(content);
  return checksumOf(json) + json;
}

export function inOwnFile(value: string): string {
  return value.padEnd(min_value_length);
}

export function joinLines(lines: readonly string[]): string {
  return inOwnFile([sealLine({ format: storage_format }), ...lines, ""].join("\n"));
}

/** Throws on a format that this release doesn't know, so that it is never overwritten. */
export function splitLines<Content extends object>(value: string): Unsealed<Content> {
  const unsealed: Unsealed<Content> = { lines: [], damaged: [] };
  for (const line of value.split("\n")) {
    const text = line.trimEnd();
    if (text === "") continue;
    const json = text.slice(checksum_length);
    if (!json.startsWith("{") || !text.startsWith(checksumOf(json))) {
      unsealed.damaged.push(text);
      continue;
    }
    const content: Content | { format: number } = JSON.parse(json);
    if (!("format" in content)) unsealed.lines.push({ content, text });
    else if (content.format !== storage_format) {
      throw new Error("This phone's records were stored by a newer Tapline. Update the app to open them.");
    }
  }
  return unsealed;
}

function checksumOf(json: string): string {
  return (CRC32.str(json) >>> 0).toString(16).padStart(checksum_length, "0");
}
