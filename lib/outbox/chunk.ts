import type { CardWrite } from "@/shared/schemas/transactions";

import { joinLines, sealLine, splitLines } from "../storage/sealed-lines";
import type { Entry } from "./entries";

/** An entry, and how its upload stands. */
export interface Queued {
  entry: Entry;
  /** Its place in its stream: the entry's counter, until a retry moves it to the end. */
  position: number;
  /** Why the server refused it. */
  failure: string | null;
  /** Its stored form, kept because the last chunk is written again for each sale. */
  line: string;
}

/** What is left of trimmed records, by event: enough to know a rolled-back card. */
export type Traces = Record<string, [card_uid: string, card_seq: number, counter: number][]>;

/** The highest position of one stream that has been trimmed from a chunk. */
export interface TrimMark extends Pick<Entry, "event_id" | "user_id"> {
  position: number;
}

/** The content of one storage key. */
export interface Chunk {
  index: number;
  /** Null until it has been trimmed. */
  traces: Traces | null;
  /** Stored by the write that trims, so that no death can hide what a restored server would lack. */
  trim_marks: TrimMark[];
  damaged: string[];
  queued: Queued[];
  /** Only the last chunk has one. */
  note: CardWrite | null;
}

type Line =
  | { entry: Entry; position?: number; failure?: string }
  | { note: CardWrite }
  | { traces: Traces; trim_marks?: TrimMark[] }
  | { last_counter: number };

/** More than a record adds to its note, so storing a note claims the room for its record. */
const note_spare_length = 320;

export function emptyChunk(index: number): Chunk {
  return { index, traces: null, trim_marks: [], damaged: [], queued: [], note: null };
}

export function queue(entry: Entry, position: number = entry.counter, failure: string | null = null): Queued {
  const line = sealLine({
    entry,
    position: position === entry.counter ? undefined : position,
    failure: failure ?? undefined,
  } satisfies Line);
  return { entry, position, failure, line };
}

export function lengthOf(queued: readonly Queued[]): number {
  return queued.reduce((length, { line }) => length + line.length, 0);
}

/** `last_counter` outlives trimmed and damaged entries, so that no counter is used twice. */
export function encodeChunk(
  { traces, trim_marks, damaged, queued, note }: Chunk,
  last_counter: number,
): string {
  return joinLines([
    sealLine({ last_counter } satisfies Line),
    ...(traces ? [sealLine({ traces, trim_marks } satisfies Line)] : []),
    ...damaged,
    ...queued.map(({ line }) => line),
    ...(note ? [sealLine({ note } satisfies Line) + " ".repeat(note_spare_length)] : []),
  ]);
}

export function decodeChunk(index: number, value: string | null): { chunk: Chunk; last_counter: number } {
  const { lines, damaged } = splitLines<Line>(value ?? "");
  const chunk = { ...emptyChunk(index), damaged };
  if (lines.length + damaged.length === 0) damaged.push("The stored value is gone.");

  let last_counter = 0;
  for (const { content, text } of lines) {
    if ("entry" in content) {
      const { entry, position = entry.counter, failure = null } = content;
      chunk.queued.push({ entry, position, failure, line: text });
      last_counter = Math.max(last_counter, position);
    } else if ("note" in content) chunk.note = content.note;
    else if ("traces" in content) Object.assign(chunk, content);
    else last_counter = Math.max(last_counter, content.last_counter);
  }
  return { chunk, last_counter };
}
