import type { z } from "zod";

import type { PushResult } from "@/shared/schemas/sync";

import { HttpError } from "../http/errors";
import { checkInput } from "../http/input";
import { type Outcome, type Refusal, refused } from "../ledger/outcomes";

/** One list of a push, with its malformed and forbidden records set aside. */
export interface Screened<Item> {
  passed: Item[];
  /** One result for each record of the list, given one outcome for each that passed. */
  results(outcomes: Outcome[]): PushResult[];
}

/** As the sender wrote it, so that it can find the record again. */
function idOf(record: unknown): string | null {
  const id = (record as { id?: unknown } | null)?.id;
  return typeof id === "string" ? id.slice(0, 200) : null;
}

export function screen<Schema extends z.ZodType>(
  records: unknown[],
  schema: Schema,
  faultOf: (item: z.output<Schema>) => Refusal | null,
): Screened<z.output<Schema>> {
  const passed: z.output<Schema>[] = [];
  const refusals = records.map((record): Refusal | null => {
    try {
      const item = checkInput(schema, record as object);
      const fault = faultOf(item);
      if (!fault) passed.push(item);
      return fault;
    } catch (error) {
      if (error instanceof HttpError) return refused(400, error.message);
      throw error;
    }
  });
  return {
    passed,
    results(outcomes) {
      let next = 0;
      return records.map(
        (record, index) => ({ id: idOf(record), ...(refusals[index] ?? outcomes[next++]) }) as PushResult,
      );
    },
  };
}
