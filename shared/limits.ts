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
  /** For the routes that need no token. */
  public_body_bytes: 4 * 1024,
  code_lifetime_minutes: 10,
  attempts_per_code: 5,
  /** These two count codes since the address last signed in. */
  codes_per_email_per_10_minutes: 5,
  codes_per_email_per_day: 30,
  codes_per_network_address_per_10_minutes: 1000,
  invitations_per_user_per_day: 2000,
  /** Sync is not counted. */
  requests_per_user_per_minute: 30_000,
  token_lifetime_days: 30,
  upload_token_lifetime_days: 365,
  wristbands_per_event: 200,
} as const;
