import { format } from "date-fns/format";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";

import { useColors } from "@/hooks/use-colors";
import { useIsTablet } from "@/hooks/use-is-tablet";
import { useMoney } from "@/hooks/use-money";
import type { Dashboard } from "@/shared/schemas/reports";

import { IconButton } from "../ui/button";
import { Card, Section } from "../ui/card";
import { Text } from "../ui/text";
import { currentStretch, type SalesHour, salesStretches } from "./sales-hours";

const height_dp = 160;
const labels = 4;

const clockTime = ({ starts_ms }: SalesHour): string => format(starts_ms, "HH:mm");

export function SalesGraph({ figures, now_ms }: { figures: Dashboard; now_ms: number }): ReactNode {
  const money = useMoney();
  const [steps_back, setStepsBack] = useState(0);
  const length = useIsTablet() ? 24 : 12;
  const stretches = salesStretches(figures.sales_by_hour, length, now_ms);
  if (stretches.length === 0) return null;

  const current = currentStretch(stretches, now_ms);
  const shown = Math.min(Math.max(current + steps_back, 0), stretches.length - 1);
  const hours = stretches[shown];
  const busiest = hours.reduce((best, hour) => (hour.sales_minor > best.sales_minor ? hour : best));
  const days = new Set([hours[0], hours[length - 1]].map(({ starts_ms }) => format(starts_ms, "EEE d MMM")));

  return (
    <Section title="Sales per hour">
      <Card>
        <View className="flex-row items-center">
          <View className="flex-1">
            <Text variant="row">{[...days].join(" – ")}</Text>
            <Text variant="caption">{`Busiest: ${money(busiest.sales_minor)} from ${clockTime(busiest)}`}</Text>
          </View>
          {stretches.length > 1 && (
            <>
              <IconButton
                icon="chevron-left"
                label="Earlier hours"
                disabled={shown === stretches.length - 1}
                onPress={() => setStepsBack(shown + 1 - current)}
              />
              <IconButton
                icon="chevron-right"
                label="Later hours"
                disabled={shown === 0}
                onPress={() => setStepsBack(shown - 1 - current)}
              />
            </>
          )}
        </View>
        <View
          accessible
          role="img"
          aria-label={hours.map((hour) => `${clockTime(hour)} ${money(hour.sales_minor)}`).join(", ")}
          className="gap-1"
        >
          <Bars hours={hours} top_minor={Math.max(busiest.sales_minor, 1)} />
          <View className="flex-row">
            {hours
              .filter((_, index) => index % (length / labels) === 0)
              .map((hour) => (
                <Text key={hour.starts_ms} variant="caption" className="flex-1 tabular-nums">
                  {clockTime(hour)}
                </Text>
              ))}
          </View>
        </View>
      </Card>
    </Section>
  );
}

function Bars({ hours, top_minor }: { hours: SalesHour[]; top_minor: number }): ReactNode {
  const colors = useColors();
  const step = 100 / hours.length;
  return (
    <Svg width="100%" height={height_dp}>
      {[1, height_dp / 2].map((y) => (
        <Line key={y} x1="0" x2="100%" y1={y} y2={y} stroke={colors.border} strokeDasharray="4 4" />
      ))}
      {hours.map(({ starts_ms, sales_minor }, index) => {
        const bar_dp = Math.max(3, (sales_minor / top_minor) * height_dp);
        return (
          <Rect
            key={starts_ms}
            x={`${index * step}%`}
            width={`${step * 0.8}%`}
            y={height_dp - bar_dp}
            height={bar_dp}
            rx={3}
            fill={sales_minor > 0 ? colors.primary : colors.border}
          />
        );
      })}
    </Svg>
  );
}
