import type { TagReader } from "../tags/reader";
import { absentReader } from "./absent-reader";

/** Web NFC offers NDEF messages only, not the commands that a card needs. */
export function openReader(): TagReader {
  return absentReader("needs_phone");
}
