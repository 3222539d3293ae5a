import type { Handlers } from "../http/handler";
import { readAccount } from "../ledger/accounts";
import { linkedCard } from "./card-files";
import { carryIn } from "./carry-in";
import { checkCard } from "./check";
import { deskHandlers } from "./desk";
import { listCards } from "./search";
import { writeHandlers } from "./written";

export const cardHandlers = {
  listCards,
  getCard: async ({ db, input }) => linkedCard(await readAccount(db, input)),
  checkCard,
  carryIn,
  ...deskHandlers,
  ...writeHandlers,
} satisfies Partial<Handlers>;
