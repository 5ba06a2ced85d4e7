import type { ReactNode } from "react";

import { Thumbnail } from "@/components/photos/Thumbnail";
import { IconTile } from "@/components/ui/IconTile";
import { CATEGORY_TILES } from "@/constants/places";
import type { PlaceCategory } from "@/contract/places";

const IMAGE_SIZE = 44;

interface PlaceImageProps {
  category: PlaceCategory;
  photoUrl?: string | null;
}

/** The thumbnail of `photoUrl` or, without one, the tile of `category`. */
export function PlaceImage({ category, photoUrl }: PlaceImageProps): ReactNode {
  const tile = CATEGORY_TILES[category];
  if (!photoUrl) return <IconTile {...tile} size={IMAGE_SIZE} />;
  return <Thumbnail url={photoUrl} icon={tile.icon} size={IMAGE_SIZE} />;
}
