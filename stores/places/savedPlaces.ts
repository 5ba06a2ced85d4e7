import { hasChanges } from "@/contract/changedFields";
import { COLLECTIONS } from "@/contract/collections";
import type { PlaceCopy } from "@/services/places/savedPlaces";
import { deleteRecord, getRecords, saveRecord } from "@/stores/sync/records";
import { showToast } from "@/stores/ui/toast";

export function savePlace(id: string, copy: PlaceCopy): void {
  const refusal = saveRecord("saved_places", id, { ...copy, saved_at: Date.now() });
  if (refusal === "too_many")
    showToast(`장소는 ${COLLECTIONS.saved_places.maxRecords}곳까지 저장할 수 있어요`);
  else showToast(refusal ? "저장하지 못했어요" : "저장했어요. 인터넷 없이도 볼 수 있어요");
}

export function unsavePlace(id: string): void {
  deleteRecord("saved_places", id);
  showToast("저장을 취소했어요");
}

/** Updates the stored copy of the place `id`, if that place is saved and `copy` differs. */
export function refreshSavedPlace(id: string, copy: PlaceCopy): void {
  const savedPlace = getRecords("saved_places").get(id);
  if (savedPlace && hasChanges(savedPlace, copy)) saveRecord("saved_places", id, copy);
}
