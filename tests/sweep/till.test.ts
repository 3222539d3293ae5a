import { loaded, sweep } from "./sweep";

sweep("payment", {
  at: "till",
  prepare: loaded,
  start: (till) => till.ringUp(1200),
  startOther: (till) => till.ringUp(4500),
});

sweep("undo", {
  at: "till",
  async prepare(scene, staff) {
    await loaded(scene, staff);
    staff.till.ringUp(1200);
    await scene.tap(staff.till);
  },
  start: (till) => till.phone.checkout.undo(),
  startOther: (till) => till.ringUp(700),
});
