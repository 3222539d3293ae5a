import { useWindowDimensions } from "react-native";

import { tablet_min_width_dp } from "@/constants/theme";

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= tablet_min_width_dp;
}
