import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { EventPicker } from "@/components/events/event-picker";
import { usePhone } from "@/hooks/use-phone";

export default function Start(): ReactNode {
  const role = useStore(usePhone().session.state, ({ workplace }) => workplace?.role);
  return role ? <Redirect href={`/${role}`} /> : <EventPicker />;
}
