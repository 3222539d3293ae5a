import { sweep } from "./sweep";

sweep("link", {
  at: "desk",
  prepare: async () => {},
  start: (desk) => desk.startLink("Guest A", 5000),
  startOther: (desk) => desk.startLink("Guest A", 700),
});
