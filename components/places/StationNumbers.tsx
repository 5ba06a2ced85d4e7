import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Inline } from "@/components/ui/Inline";
import { GAP, RADIUS } from "@/constants/spacing";
import type { Station } from "@/content/places/stations";

export function LineDot({ color, size }: { color: string; size: number }): ReactNode {
  return (
    <View
      style={{ width: size, height: size, borderRadius: RADIUS.capsule, backgroundColor: color }}
    />
  );
}

/** Each line's colour, with the station's number on it or, without a number, the line's name. */
export function StationNumbers({ station }: { station: Station }): ReactNode {
  return (
    <Inline wrap gap={GAP.sm}>
      {station.lines.map(({ id, color, number, name_ko }) => (
        <Inline key={id} gap={GAP.xs}>
          <LineDot color={color} size={10} />
          <AppText variant="caption" ink="muted">
            {number ?? name_ko}
          </AppText>
        </Inline>
      ))}
    </Inline>
  );
}
