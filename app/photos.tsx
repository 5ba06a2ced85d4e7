import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { PhotoViewer } from "@/components/photos/PhotoViewer";
import { Screen } from "@/components/ui/Screen";
import { EmptyState } from "@/components/ui/States";
import { isPhotoUrl } from "@/contract/photos";

export default function PhotosScreen(): ReactNode {
  const params = useLocalSearchParams();
  // A link may name any address, and photos are fetched with the member's token.
  const urls = String(params.urls).split(",").filter(isPhotoUrl);
  if (urls.length > 0) {
    return (
      <PhotoViewer urls={urls} initialIndex={Math.max(0, urls.indexOf(String(params.first)))} />
    );
  }
  return (
    <Screen title="사진">
      <EmptyState
        icon="photo"
        title="사진을 찾을 수 없어요"
        message="글이나 장소에서 사진을 다시 열어 주세요"
      />
    </Screen>
  );
}
