import type { Handset } from "@/scripts/rig/handset";

import { loaded, sweep } from "./sweep";

const topUp = (amount_minor: number) => (desk: Handset) =>
  desk.phone.desk.topUp({ amount_minor, method: "cash" });

sweep("top-up", { at: "desk", prepare: loaded, start: topUp(2000), startOther: topUp(700) });

sweep("refund", {
  at: "desk",
  prepare: loaded,
  start: (desk, { chip }) => desk.phone.desk.refund(chip.uid, { method: "cash" }),
  startOther: topUp(700),
});
