import AsyncStorage from "@react-native-async-storage/async-storage";
import { Appearance, Platform, useColorScheme } from "react-native";
import { create } from "zustand";

import type { Scheme } from "@/constants/theme";

export type AppearanceChoice = Scheme | "system";

const storage_key = "appearance";

export const useAppearance = create<AppearanceChoice>(() => "system");

function apply(choice: AppearanceChoice): void {
  useAppearance.setState(choice, true);
  // The keyboard and the system's pickers follow this.
  if (Platform.OS !== "web") Appearance.setColorScheme(choice === "system" ? "unspecified" : choice);
}

export async function chooseAppearance(choice: AppearanceChoice): Promise<void> {
  apply(choice);
  await AsyncStorage.setItem(storage_key, choice);
}

export async function restoreAppearance(): Promise<void> {
  const stored = await AsyncStorage.getItem(storage_key);
  if (stored === "light" || stored === "dark") apply(stored);
}

export function useScheme(): Scheme {
  const choice = useAppearance();
  const system = useColorScheme() === "dark" ? "dark" : "light";
  return choice === "system" ? system : choice;
}
