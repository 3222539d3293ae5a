import type { Api } from "@/lib/api/api";

import type { Diary } from "../audit/diary";
import type { Dice } from "../dice";
import type { Plan } from "../plan";
import type { Trace } from "../trace";
import type { Band } from "./band";
import type { Handset } from "./handset";
import type { Site } from "./site";
import type { Wire } from "./wire";

export interface Surroundings {
  plan: Plan;
  dice: Dice;
  trace: Trace;
  site: Site;
  wire: Wire;
}

export interface Worker {
  email: string;
  /** Null for an admin. */
  stall_id: string | null;
  removed: boolean;
}

/** A phone and its place at the festival. */
export interface Post {
  handset: Handset;
  worker: Worker;
  /** Everyone who has signed in on it. */
  users: Set<Worker>;
  /** When it last showed an empty queue in good signal. */
  cleared_ms: number;
}

export interface Guest {
  name: string;
  band: Band;
  /** `lost`: their wristband is gone, and blocked. `left`: they have been refunded. */
  stage: "arriving" | "present" | "lost" | "left";
  /** As last shown to them. */
  balance_minor: number;
  /** Further wristbands with the UID of `band`. */
  copies: Band[];
}

export interface World extends Surroundings {
  event_id: string;
  organiser: Api;
  diary: Diary;
  workers: Worker[];
  /** Without the lost phone. */
  tills: Post[];
  desks: Post[];
  guests: Guest[];
  /** From the backup until every phone has met the restored server. */
  records_at_risk: boolean;
  restored_ms: number;
  /** Things to do when the count of sales reaches `at_sale`. */
  agenda: { at_sale: number; scene(): Promise<void> | void }[];
  sales: number;
}

/** Does `scene` after so many more sales, or else before the festival closes. */
export function later(world: World, sales: number, scene: () => Promise<void> | void): void {
  const at_sale = world.sales + Math.floor(sales);
  const next = world.agenda.findIndex((item) => item.at_sale > at_sale);
  world.agenda.splice(next < 0 ? world.agenda.length : next, 0, { at_sale, scene });
}
