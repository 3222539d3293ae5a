import { slotPages } from "@/shared/card-format";

import type { EmulatedTag } from "../emulator/emulated-tag";
import { present } from "../emulator/present";
import type { Tag } from "../tags/reader";

const write_command = 0xa2;
const checksumPages: readonly number[] = slotPages.map((page) => page + 3);

/** One tap of an on-screen wristband. It answers a command only after `keep` has stored what the command changed. */
export function wristbandTap(
  chip: EmulatedTag,
  hooks: { keep(image: string): Promise<void>; pullsAway(): boolean },
): Tag {
  const tap = present(chip, {
    at: ([code, page]) => code === write_command && checksumPages.includes(page) && hooks.pullsAway(),
    fault: "ack_lost",
  });
  let kept = chip.save();

  async function keepChanges(): Promise<void> {
    const image = chip.save();
    if (image === kept) return;
    kept = image;
    try {
      await hooks.keep(image);
    } catch (error) {
      // The next tap starts from the stored image, so to the phone this is a tag that left before the write.
      tap.pullAway();
      throw error;
    }
  }

  return {
    uid: tap.uid,
    reselect: tap.reselect,
    transceive: (command) => tap.transceive(command).finally(keepChanges),
  };
}
