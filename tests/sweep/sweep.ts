import { afterAll, beforeAll, expect, test } from "vitest";

import { auth0Timings } from "@/lib/emulator/emulated-tag";
import { supportedModels, type ModelName } from "@/lib/emulator/models";
import { faults } from "@/lib/emulator/present";
import { blankTag, Handset } from "@/scripts/rig/handset";
import { pressClose, walkAway } from "@/scripts/rig/operator";
import { seededRandom } from "@/scripts/rig/seeded-random";
import { setUpFestival, startTestServer, type Festival, type TestServer } from "@/scripts/rig/server";

import { Scene, type Mishap } from "./scene";

/** A kind of write, at the desk or at a till. */
export interface Operation {
  at: "desk" | "till";
  /** Brings a blank tag to where the operation can start. */
  prepare(scene: Scene, staff: Staff): Promise<void>;
  start(at: Handset, scene: Scene): void;
  /** What the operator does in its place, with another amount. */
  startOther(at: Handset, scene: Scene): void;
}

type Staff = Record<"desk" | "till" | "other", Handset>;

const followUps = [
  "the same again",
  "another amount",
  "cancel",
  "another till first",
  "a second mishap",
] as const;
const writeFaults = ["fails", "fails_but_lands", "dies_before", "dies_after"] as const;

/** `npm test` tries each mishap once, taking chips and follow-ups in turn. `npm run test:sweep` tries them all. */
const stride = process.env.FULL_SWEEP ? 1 : supportedModels.length * followUps.length;

export async function loaded(scene: Scene, { desk }: Staff) {
  desk.startLink("Guest A", 5000);
  await scene.tap(desk);
}

/** Interrupts an operation at every tag command and storage write, follows up in every way, and audits each card. */
export function sweep(name: string, operation: Operation) {
  const random = seededRandom(name.length);
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.close());

  async function begin(staff: Staff, model: ModelName) {
    const scene = new Scene(blankTag(model, auth0Timings[Math.floor(random.fraction() * 2)]));
    await operation.prepare(scene, staff);
    if (operation.at === "desk") await staff.desk.phone.sync.now();
    operation.start(staff[operation.at], scene);
    // Lets the basket's own write pass, so that the writes counted are the operation's.
    await new Promise(setImmediate);
    scene.green_ticks = 0;
    return scene;
  }

  async function mishapsOn(staff: Staff, model: ModelName): Promise<Mishap[]> {
    const { storage } = staff[operation.at].ports;
    const scene = await begin(staff, model);
    const writes_before = storage.writes;
    expect(await scene.tap(staff[operation.at])).toMatchObject({ stage: "done" });
    // The last write only notes that the verdict was dismissed.
    const writes = storage.writes - writes_before - 1;
    return [
      ...scene.last_tag.commands.flatMap(([code], index) =>
        [...(code === 0xa2 ? faults : (["before", "ack_lost"] as const)), "app_dies" as const].map(
          (fault) => ({
            command: index + 1,
            fault,
          }),
        ),
      ),
      ...Array.from({ length: writes }, (_, index) =>
        writeFaults.map((fault) => ({ write: index + 1, fault })),
      ).flat(),
    ];
  }

  async function again(at: Handset, scene: Scene, mishap?: Mishap) {
    if (scene.green_ticks > 0) return;
    if (at.screen.stage !== "listening") {
      await walkAway(at.phone);
      operation.start(at, scene);
    }
    await scene.tap(at, mishap);
  }

  async function followUp(how: (typeof followUps)[number], staff: Staff, scene: Scene, second: Mishap) {
    const at = staff[operation.at];
    if (how === "cancel") {
      if (at.screen.stage === "abandoned") at.phone.tapper.resume();
      else await pressClose(at.phone);
      await scene.tap(at);
    } else if (how === "another amount") {
      if (scene.green_ticks > 0) return;
      await walkAway(at.phone);
      operation.startOther(at, scene);
      expect(await scene.tap(at)).toMatchObject({ stage: "done" });
    } else if (how === "another till first") {
      const { green_ticks } = scene;
      staff.other.ringUp(1200);
      await scene.tap(staff.other);
      await walkAway(staff.other.phone);
      scene.green_ticks = green_ticks;
      await again(at, scene);
    } else {
      if (how === "a second mishap") await again(at, scene, second);
      await again(at, scene);
      expect(scene.green_ticks).toBe(1);
    }
    await walkAway(at.phone);
  }

  /** One more use of the card shows that it is readable, and proves any write still in doubt. */
  async function tapOnceMore({ desk, other }: Staff, scene: Scene) {
    if (name === "link") {
      desk.startLink("Guest A", 0);
      await scene.tap(desk);
      await walkAway(desk.phone);
    }
    other.ringUp(1);
    const screen = await scene.tap(other);
    if (screen.stage !== "done")
      expect(screen).toMatchObject({ decline: { reason: "Insufficient balance" } });
    await walkAway(other.phone);
  }

  async function audit(
    { admin, event }: Festival,
    staff: Staff,
    scenes: Map<Scene, string>,
    may_owe: boolean,
  ) {
    for (const { phone } of Object.values(staff)) {
      await phone.sync.now();
      expect(phone.outbox.state.getState()).toMatchObject({ pending: 0, failed: 0, damaged: 0 });
    }
    for (const [{ chip, due_minor }, story] of scenes) {
      const { server_balance_minor, owed_minor } = await admin.call("getCard", {
        event_id: event.id,
        uid: chip.uid,
      });
      const on_card_minor = staff.desk.read(chip)!.balance_minor;
      expect(on_card_minor + owed_minor, story).toBe(due_minor);
      expect(server_balance_minor, story).toBe(on_card_minor);
      if (!may_owe) expect(owed_minor, story).toBe(0);
    }
    const conflicts = await admin.call("listTransactions", { event_id: event.id, status: "conflict" });
    expect(conflicts.transactions).toEqual([]);
    expect(await admin.call("books", { event_id: event.id })).toMatchObject({ unexplained_minor: 0 });
  }

  test.for(followUps)(
    `${name}, interrupted anywhere, then %s`,
    { timeout: 1_800_000 },
    async (how, { annotate }) => {
      const festival = await setUpFestival(server);
      const desk = await Handset.desk(server, festival);
      const staff = {
        desk,
        till: await Handset.till(server, festival),
        other: await Handset.till(server, festival),
      };
      const scenes = new Map<Scene, string>();
      for (const [chip_index, model] of supportedModels.entries()) {
        const mishaps = await mishapsOn(staff, model);
        for (const [index, mishap] of mishaps.entries()) {
          if ((index + chip_index * followUps.length + followUps.indexOf(how)) % stride !== 0) continue;
          const second = mishaps[Math.floor(random.fraction() * mishaps.length)];
          const scene = await begin(staff, model);
          await scene.tap(staff[operation.at], mishap);
          await followUp(how, staff, scene, second);
          await tapOnceMore(staff, scene);
          scenes.set(scene, JSON.stringify({ model, mishap, second }));
        }
      }
      await audit(festival, staff, scenes, how === "another till first");
      await annotate(`${scenes.size} cases`);
    },
  );
}
