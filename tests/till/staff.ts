import { beforeEach } from "vitest";

import { Handset } from "@/scripts/rig/handset";
import { setUpFestival, type Festival } from "@/scripts/rig/server";

import { server } from "../support/file-server";

/** Importing this gives each of the file's tests a new festival, with a desk and a till at work. */
export let festival: Festival;
export let desk: Handset;
export let till: Handset;

beforeEach(async () => {
  festival = await setUpFestival(server);
  desk = await Handset.desk(server, festival);
  till = await Handset.till(server, festival);
});

export const declined = (reason: string) => ({ stage: "declined", decline: { reason } });
