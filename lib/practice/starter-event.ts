import { addDays } from "date-fns/addDays";

import type { EventKey } from "@/shared/card-format";
import { menuItem } from "@/shared/schemas/stall-work";

import { openCard } from "../card/open-card";
import { writeCard } from "../card/write-card";
import { inspectTag } from "../link/inspect";
import { linkTag } from "../link/link-tag";
import type { Phone } from "../phone";
import { position_step } from "../till/menu-editor";
import type { Tray } from "./tray";

type Menu = Record<string, [name: string, price_minor: number][]>;

const menus: Record<string, Menu> = {
  "Main bar": {
    Beer: [
      ["Lager", 450],
      ["Pale ale", 550],
      ["Cider", 500],
    ],
    Wine: [
      ["Red wine", 600],
      ["White wine", 600],
      ["Spritz", 750],
    ],
    Soft: [
      ["Lemonade", 350],
      ["Cola", 300],
      ["Water", 200],
    ],
  },
  "Food truck": {
    Mains: [
      ["Veggie burger", 900],
      ["Falafel wrap", 800],
    ],
    Sides: [
      ["Fries", 400],
      ["Salad", 450],
    ],
  },
};

const guests = { "Guest A": 5000, "Guest B": 2000, "Guest C": 500 };

/** Makes a practice event through the same calls that an organiser's would take, and opens its first till. */
export async function startPractice(phone: Phone, tray: Tray): Promise<void> {
  const { user } = phone.session.state.getState();
  if (!user) throw new Error("Sign in first");
  const starts_at = phone.now();
  const ends_at = addDays(starts_at, 1).toISOString();
  const details = { name: "Practice festival", currency: "EUR", starts_at, ends_at, practice: true };
  const { id: event_id } = await phone.api("createEvent", details);

  const stall_ids: string[] = [];
  for (const [name, menu] of Object.entries(menus)) {
    const { id: stall_id } = await phone.api("createStall", { event_id, name });
    await stock(phone, { event_id, user_id: user.id, stall_id }, menu);
    stall_ids.push(stall_id);
  }
  await phone.api("invite", { event_id, invited_email: user.email, role: "vendor", stall_id: stall_ids[0] });
  await phone.session.refreshEvents();

  const { card_key } = await phone.api("pull", { event_id });
  await tray.open(event_id);
  for (const [holder_label, amount_minor] of Object.entries(guests)) {
    await load(phone, tray, { event_id, card_key }, { user_id: user.id, holder_label, amount_minor });
  }
  await tray.add("Blank wristband");
  phone.markSeen();
  await phone.sync.now();
  await phone.session.enter(event_id, "vendor", stall_ids[0]);
}

async function stock(
  phone: Phone,
  { event_id, user_id, stall_id }: Record<"event_id" | "user_id" | "stall_id", string>,
  menu: Menu,
): Promise<void> {
  let position = 0;
  for (const [category, items] of Object.entries(menu)) {
    for (const [name, price_minor] of items) {
      position += position_step;
      const id = phone.ports.random.uuid();
      const body = menuItem.parse({
        id,
        stall_id,
        name,
        price_minor,
        category,
        position,
        updated_at: phone.now(),
      });
      await phone.outbox.add({ event_id, user_id, list: "menu_items", body });
    }
  }
}

async function load(
  phone: Phone,
  tray: Tray,
  key: EventKey,
  { user_id, holder_label, amount_minor }: { user_id: string; holder_label: string; amount_minor: number },
): Promise<void> {
  const uid = await tray.add(holder_label);
  await phone.api("linkCard", { event_id: key.event_id, uid, holder_label });
  const scan = tray.reader.scan();
  try {
    const [tag] = await Promise.all([scan.next(holder_label), tray.tap(uid)]);
    const found = typeof tag === "string" ? null : await inspectTag(tag, key);
    if (typeof tag === "string" || found?.kind !== "unlinked")
      throw new Error("The wristbands could not be loaded");
    await linkTag(tag, found.chip, key);
    const attempt = {
      id: phone.ports.random.uuid(),
      device_id: phone.device_id,
      actor_user_id: user_id,
      stall_id: null,
      shift_id: null,
      created_at_device: phone.now(),
    };
    const card = await openCard(tag, key, phone.outbox);
    await writeCard(card, { type: "topup", amount_minor, method: "cash" }, attempt, phone.outbox);
  } finally {
    await scan.close();
  }
}
