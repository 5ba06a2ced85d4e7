import { type Href, useRouter } from "expo-router";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconTile, type Tile } from "@/components/ui/IconTile";
import { Surface } from "@/components/ui/Surface";
import { Touchable } from "@/components/ui/Touchable";
import { SHORTCUTS } from "@/constants/shortcuts";
import { GAP } from "@/constants/spacing";
import { useSettlementList } from "@/hooks/checklists/useSettlementList";

/** Four syllables must fit a column on a 320-point screen. */
const MAX_CAPTION_FONT_SCALE = 1.3;

interface Helper extends Tile {
  title: string;
  href: Href;
}

function listHelpers(checklistShortcut: Helper): Helper[] {
  return [
    SHORTCUTS.emergency,
    SHORTCUTS.exchange,
    { ...SHORTCUTS.wasteDictionary, title: "분리수거" },
    SHORTCUTS.sizes,
    { title: "추천 코스", icon: "route", hue: "blue", href: "/itineraries" },
    { title: "축제", icon: "festival", hue: "pink", href: "/festivals" },
    checklistShortcut,
    { title: "내 일정", icon: "calendar", hue: "orange", href: "/planner" },
  ];
}

export const HelperGrid = memo(function HelperGrid(): ReactNode {
  const router = useRouter();
  const { shortcut } = useSettlementList();
  return (
    <Surface style={styles.grid}>
      {listHelpers(shortcut).map(({ title, icon, hue, href }) => (
        <Touchable key={title} onPress={() => router.navigate(href)} style={styles.cell}>
          <IconTile icon={icon} hue={hue} />
          <AppText variant="caption" centered maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}>
            {title}
          </AppText>
        </Touchable>
      ))}
    </Surface>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 0, padding: GAP.sm },
  cell: {
    alignItems: "center",
    gap: 6,
    width: "25%",
    paddingHorizontal: 2,
    paddingVertical: GAP.sm,
  },
});
