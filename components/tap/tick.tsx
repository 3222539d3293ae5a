import { type ReactNode, useEffect } from "react";
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";

import { useColors } from "@/hooks/use-colors";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const AnimatedPath = Animated.createAnimatedComponent(Path);

const stroke = "M29 52 L44 66 L72 36";
const stroke_length = 62;
const draw_ms = 380;

/** A disc that swells while its tick is drawn. It stands on the success colour. */
export function Tick({ size }: { size: number }): ReactNode {
  const colors = useColors();
  const drawn = useSharedValue(0);
  useEffect(() => drawn.set(withTiming(1, { duration: draw_ms, easing: Easing.out(Easing.cubic) })), [drawn]);
  const disc = useAnimatedProps(() => ({ r: 36 + 14 * drawn.get() }));
  const tick = useAnimatedProps(() => ({ strokeDashoffset: stroke_length * (1 - drawn.get()) }));

  return (
    <Svg testID="tick" width={size} height={size} viewBox="0 0 100 100">
      <AnimatedCircle animatedProps={disc} cx={50} cy={50} fill={colors["on-fill"]} />
      <AnimatedPath
        animatedProps={tick}
        d={stroke}
        fill="none"
        stroke={colors.success}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={[stroke_length, stroke_length]}
      />
    </Svg>
  );
}
