import { metresBetween } from "@/contract/geography";
import { CATEGORY_NAMES, type PlaceContent } from "@/contract/places";
import { joinDetails } from "@/services/ui/format";

import { formatDistance } from "./placeFormat";

interface PlaceChange {
  label: string;
  /** Absent when `after` describes the difference itself. */
  before?: string;
  after: string;
}

const TEXT_FIELDS: Record<string, (place: PlaceContent) => string | null> = {
  이름: (place) => place.name,
  분류: (place) => CATEGORY_NAMES[place.category],
  주소: (place) => place.address,
  전화번호: (place) => place.phone,
  영업시간: (place) => place.hours_text,
  한국어: (place) => (place.korean_spoken ? "통해요" : "안 통해요"),
  소개: (place) => place.description,
};

function formatPhotoChange(before: string[], after: string[]): string {
  const addedCount = after.filter((url) => !before.includes(url)).length;
  const removedCount = before.filter((url) => !after.includes(url)).length;
  if (addedCount + removedCount === 0) return "순서 바뀜";
  return joinDetails(
    addedCount > 0 && `${addedCount}장 추가`,
    removedCount > 0 && `${removedCount}장 삭제`,
  );
}

/** Lists each field that differs between two versions of a place, worded for display. */
export function listPlaceChanges(before: PlaceContent, after: PlaceContent): PlaceChange[] {
  const changes: PlaceChange[] = Object.entries(TEXT_FIELDS)
    .filter(([, getText]) => getText(before) !== getText(after))
    .map(([label, getText]) => ({
      label,
      before: getText(before) || "없음",
      after: getText(after) || "없음",
    }));
  if (before.lat !== after.lat || before.lng !== after.lng) {
    changes.push({
      label: "위치",
      after: `약 ${formatDistance(metresBetween(before, after))} 이동`,
    });
  }
  if (before.photo_urls.join() !== after.photo_urls.join()) {
    changes.push({ label: "사진", after: formatPhotoChange(before.photo_urls, after.photo_urls) });
  }
  return changes;
}
