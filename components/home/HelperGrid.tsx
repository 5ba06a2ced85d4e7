import { type Href, useRouter } from "expo-router";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconTile, type Tile } from "@/components/ui/IconTile";
import { Surface } from "@/components/ui/Surface";
import { Touchable } from "@/components/ui/Touchable";
import { GAP } from "@/constants/spacing";

interface Helper extends Tile {
  label: string;
  href: Href;
}

const HELPERS: Helper[] = [
  { label: "긴급 전화", icon: "phone", hue: "red", href: "/emergency" },
  { label: "환율 계산", icon: "yen", hue: "green", href: "/exchange" },
  { label: "분리수거", icon: "recycle", hue: "teal", href: "/waste" },
  { label: "사이즈", icon: "ruler", hue: "purple", href: "/sizes" },
  { label: "추천 코스", icon: "route", hue: "blue", href: "/itineraries" },
  { label: "축제", icon: "festival", hue: "pink", href: "/festivals" },
  { label: "정착 준비", icon: "checklist", hue: "indigo", href: "/checklists" },
  { label: "내 일정", icon: "calendar", hue: "orange", href: "/planner" },
];

export const HelperGrid = memo(function HelperGrid(): ReactNode {
  const router = useRouter();
  return (
    <Surface style={styles.grid}>
      {HELPERS.map(({ label, icon, hue, href }) => (
        <Touchable key={label} onPress={() => router.navigate(href)} style={styles.cell}>
          <IconTile icon={icon} hue={hue} />
          <AppText variant="caption" centered>
            {label}
          </AppText>
        </Touchable>
      ))}
    </Surface>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 0, padding: GAP.sm },
  cell: { alignItems: "center", gap: 6, width: "25%", paddingVertical: GAP.sm },
});
