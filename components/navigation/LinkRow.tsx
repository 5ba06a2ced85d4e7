import { type Href, router } from "expo-router";
import type { ComponentProps, ReactNode } from "react";

import { IconTile, type Tile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";

const SMALL_TILE_SIZE = 30;

type RowContent = Pick<ComponentProps<typeof Row>, "title" | "detail" | "badge" | "value">;

interface LinkRowProps extends RowContent, Tile {
  href: Href;
  /** Uses the tile size of a settings list. */
  small?: boolean;
}

/** A row with an icon tile that opens `href`. An entry of `SHORTCUTS` can be spread into it. */
export function LinkRow({
  title,
  detail,
  badge,
  value,
  icon,
  hue,
  href,
  small,
}: LinkRowProps): ReactNode {
  return (
    <Row
      title={title}
      detail={detail}
      badge={badge}
      value={value}
      leading={<IconTile icon={icon} hue={hue} size={small ? SMALL_TILE_SIZE : undefined} />}
      onPress={() => router.navigate(href)}
    />
  );
}
