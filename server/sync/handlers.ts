import type { Handlers } from "../http/handler";
import { listShifts } from "../stall-work/list-shifts";
import { pull } from "./pull";
import { push } from "./push";

export const syncHandlers: Handlers<"push" | "pull" | "listShifts"> = { push, pull, listShifts };
