import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { figureInk, gradients } from "@/constants/theme";

import { Text } from "../ui/text";

const ink = { color: figureInk };

const ripple_radii = [40, 76, 112, 148];

/** The name over the ripples of a tap. */
export function BrandPanel(): ReactNode {
  return (
    <View className="overflow-hidden rounded-3xl p-5">
      <LinearGradient
        colors={gradients.green}
        start={{ x: 0, y: 1 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      <View aria-hidden className="absolute right-0 top-0">
        <Svg width={180} height={180}>
          {ripple_radii.map((radius) => (
            <Circle key={radius} cx={160} cy={20} r={radius} fill={figureInk} opacity={0.06} />
          ))}
        </Svg>
      </View>
      <Image
        aria-hidden
        source={require("@/assets/images/icon.png")}
        style={{ width: 56, height: 56, borderRadius: 16, marginBottom: 28 }}
      />
      <Text variant="figure" role="heading" aria-level={1} style={ink}>
        Tapline
      </Text>
      <Text style={ink}>Tap to pay, with or without signal</Text>
    </View>
  );
}
