import { customType } from "drizzle-orm/pg-core";

/** A time, which the code sees as the API does: ISO 8601 text in UTC. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp (3) with time zone",
  fromDriver: (text) => new Date(text).toISOString(),
});
