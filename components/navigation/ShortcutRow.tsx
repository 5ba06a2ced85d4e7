import { router } from "expo-router";
import type { ReactNode } from "react";

import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import type { Shortcut } from "@/constants/shortcuts";

interface ShortcutRowProps {
  shortcut: Shortcut;
  /** Overrides `shortcut.detail`. */
  detail?: string;
  tileSize?: number;
}

export function ShortcutRow({ shortcut, detail, tileSize }: ShortcutRowProps): ReactNode {
  return (
    <Row
      title={shortcut.title}
      detail={detail ?? shortcut.detail}
      leading={<IconTile icon={shortcut.icon} hue={shortcut.hue} size={tileSize} />}
      onPress={() => router.navigate(shortcut.href)}
    />
  );
}
