import { z } from "zod";

import { cardUid, id, name, optionalText } from "./fields";

/**
 * An on-screen wristband's memory. The server keeps it so that every phone at a practice event sees the same
 * wristbands. The higher `version` wins.
 */
export const wristband = z.object({
  uid: cardUid,
  /** The practice event whose tray it was last used in. */
  event_id: id,
  label: name,
  image: optionalText(4096),
  version: z.int32().min(0),
});
export type Wristband = z.infer<typeof wristband>;

export const wristbandList = z.object({ wristbands: z.array(wristband) });
