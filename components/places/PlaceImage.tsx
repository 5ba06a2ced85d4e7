import type { ReactNode } from "react";

import { Thumbnail } from "@/components/photos/Thumbnail";
import { IconTile, type Tile } from "@/components/ui/IconTile";

const IMAGE_SIZE = 44;

interface PlaceImageProps {
  tile: Tile;
  photoUrl?: string | null;
}

/** The thumbnail of `photoUrl` or, without one, `tile`. */
export function PlaceImage({ tile, photoUrl }: PlaceImageProps): ReactNode {
  if (!photoUrl) return <IconTile {...tile} size={IMAGE_SIZE} />;
  return <Thumbnail url={photoUrl} icon={tile.icon} size={IMAGE_SIZE} />;
}
