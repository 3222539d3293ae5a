/** The mark of both slots after linking. */
export const linkMark = "000000";

/** The three bytes by which a card's slot names the record that wrote it. */
export function markOf(record_id: string): string {
  return record_id.slice(-6);
}
