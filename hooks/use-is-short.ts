import { useWindowDimensions } from "react-native";

/** A small phone, or any phone on its side. */
export function useIsShort(): boolean {
  return useWindowDimensions().height < 680;
}
