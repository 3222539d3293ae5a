import { authHandlers } from "./auth/handlers";
import { cardHandlers } from "./cards/handlers";
import { eventHandlers } from "./events/handlers";
import type { Handlers } from "./http/handler";
import { peopleHandlers } from "./people/handlers";
import { practiceHandlers } from "./practice/handlers";
import { reportHandlers } from "./reports/handlers";
import { syncHandlers } from "./sync/handlers";

export const handlers: Handlers = {
  async health({ db }) {
    await db.query("select");
    return { service: "tapline" };
  },
  ...authHandlers,
  ...eventHandlers,
  ...peopleHandlers,
  ...practiceHandlers,
  ...syncHandlers,
  ...cardHandlers,
  ...reportHandlers,
};
