/** Every bound that a user or another program can meet. docs/api.md states them. */
export const limits = {
  charge_min_minor: 1,
  charge_max_minor: 100_000,
  /** The card holds an i32; this leaves room to add two balances without overflow. */
  balance_max_minor: 1_000_000_000,
  card_seq_max: 2_000_000_000,
  records_per_push: 500,
  lines_per_sale: 100,
  quantity_per_line: 999,
  item_name_length: 40,
  name_length: 80,
  note_length: 500,
  email_length: 254,
  page_size_default: 50,
  page_size_max: 500,
  body_bytes: 4 * 1024 * 1024,
  body_depth: 8,
} as const;
