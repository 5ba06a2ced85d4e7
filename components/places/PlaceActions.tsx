import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { useFeed } from "@/hooks/api/useFeed";
import { useRecords } from "@/hooks/sync/useRecords";
import { shareText } from "@/hooks/ui/shareText";
import type { PlaceCopy } from "@/services/places/savedPlaces";
import { savePlace, unsavePlace } from "@/stores/places/savedPlaces";

/** The header buttons that save and share the place `id`. */
export function PlaceActions({ id, copy }: { id: string; copy: PlaceCopy }): ReactNode {
  const isSaved = useRecords("saved_places").has(id);
  const publicUrl = useFeed("config").value?.public_url;

  function sharePlace(): void {
    const link = publicUrl && `${publicUrl}/share/places/${id}`;
    const lines = [copy.name, copy.name_ja, copy.address, copy.phone, link];
    const message = lines.filter(Boolean).join("\n");
    shareText(message);
  }

  return (
    <>
      <IconButton
        icon={isSaved ? "bookmark" : "bookmarkOutline"}
        label={isSaved ? "저장 취소" : "장소 저장"}
        onPress={() => (isSaved ? unsavePlace(id) : savePlace(id, copy))}
      />
      <IconButton icon="share" label="장소 공유" onPress={sharePlace} />
    </>
  );
}
