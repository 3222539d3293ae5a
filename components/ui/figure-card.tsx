import { LinearGradient } from "expo-linear-gradient";
import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { figureInk, type Gradient, gradients } from "@/constants/theme";
import { useIsTablet } from "@/hooks/use-is-tablet";

import { cn } from "./cn";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface FigureCardProps {
  label: string;
  value: string;
  icon: IconName;
  gradient: Gradient;
  caption?: string;
  /** Drawn as a sparkline when it has two points or more. */
  trend?: readonly number[];
}

const ink = { color: figureInk };

/** A figure must not break across lines, so a long one is set smaller. */
function sizeFor({ length }: string): string | undefined {
  if (length > 12) return "text-[15px]/[34px]";
  if (length > 10) return "text-[18px]/[34px]";
  return length > 7 ? "text-[22px]/[34px]" : undefined;
}

export function FigureCard({
  label,
  value,
  icon,
  gradient,
  caption,
  trend = [],
}: FigureCardProps): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}${caption ? `, ${caption}` : ""}`}
      className="min-h-[132px] grow overflow-hidden rounded-[20px] p-3.5"
    >
      <LinearGradient
        colors={gradients[gradient]}
        start={{ x: 0, y: 1 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="mb-3 flex-row items-center gap-3">
        <View className="h-10 w-10 items-center justify-center rounded-xl bg-white/20">
          <Icon name={icon} color={figureInk} />
        </View>
        {trend.length > 1 && <Sparkline points={trend} />}
      </View>
      <Text
        variant="figure"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={ink}
        className={cn("tabular-nums", sizeFor(value))}
      >
        {value}
      </Text>
      <Text variant="label" style={ink}>
        {label}
      </Text>
      {caption ? (
        <Text variant="caption" style={ink}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

function Sparkline({ points }: { points: readonly number[] }): ReactNode {
  const low = Math.min(0, ...points);
  const span = Math.max(...points) - low || 1;
  const line = points
    .map((point, index) => `${(index * 100) / (points.length - 1)},${30 - ((point - low) * 28) / span}`)
    .join("L");
  return (
    <View aria-hidden className="h-8 flex-1">
      <Svg
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
        viewBox="0 0 100 32"
        preserveAspectRatio="none"
      >
        <Path d={`M${line}V32H0Z`} fill={figureInk} opacity={0.16} />
        <Path
          d={`M${line}`}
          fill="none"
          stroke={figureInk}
          strokeWidth={2}
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
}

/** Two across on a phone, where the first of an odd number gets a row to itself. A tablet fits as many as it can. */
export function FigureGrid({ children }: { children: ReactNode }): ReactNode {
  const tablet = useIsTablet();
  const cards = Children.toArray(children);
  const share = (index: number): string =>
    index === 0 && cards.length % 2 === 1 ? "basis-full" : "basis-[47%]";
  return (
    <View className="flex-row flex-wrap gap-3">
      {cards.map((card, index) => (
        <View key={index} className={cn("min-w-[150px] grow", tablet ? "basis-[18%]" : share(index))}>
          {card}
        </View>
      ))}
    </View>
  );
}
