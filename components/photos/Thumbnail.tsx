import type { ReactNode } from "react";

import type { IconName } from "@/constants/icons";
import { RADIUS } from "@/constants/spacing";
import { isPhotoUrl, thumbnailUrl } from "@/contract/photos";

import { Photo } from "./Photo";

interface ThumbnailProps {
  /** The photo's own URL, or its address on the phone. */
  url?: string | null;
  /** Shows when there is no photo. */
  icon?: IconName;
  size?: number;
}

export function Thumbnail({ url, icon, size = 72 }: ThumbnailProps): ReactNode {
  return (
    <Photo
      address={url && isPhotoUrl(url) ? thumbnailUrl(url) : url}
      icon={icon}
      style={{ width: size, height: size, borderRadius: RADIUS.control }}
    />
  );
}
