import { authHandlers } from "./auth/handlers";
import { eventHandlers } from "./events/handlers";
import type { Handlers } from "./http/handler";
import { peopleHandlers } from "./people/handlers";
import { practiceHandlers } from "./practice/handlers";

export const handlers: Partial<Handlers> = {
  async health({ db }) {
    await db.query("select");
    return { service: "tapline" };
  },
  ...authHandlers,
  ...eventHandlers,
  ...peopleHandlers,
  ...practiceHandlers,
};
