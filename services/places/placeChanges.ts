import { getChangedFields } from "@/contract/changedFields";
import { metresBetween, type Point } from "@/contract/geography";
import { formatHours } from "@/contract/hoursFormat";
import { CATEGORY_NAMES, type PlaceContent } from "@/contract/places";
import { joinDetails } from "@/services/ui/format";

import { formatDepartments, formatDistance, formatPrice } from "./placeFormat";

interface PlaceChange {
  label: string;
  /** Absent when `after` describes the difference itself. */
  before?: string;
  after: string;
}

const TEXT_FIELDS: Record<string, (place: PlaceContent) => string | null> = {
  이름: (place) => place.name,
  "일본어 이름": (place) => place.name_ja,
  분류: (place) => CATEGORY_NAMES[place.category],
  진료과: (place) => formatDepartments(place.departments),
  주소: (place) => place.address,
  전화번호: (place) => place.phone,
  영업시간: (place) => place.opening_hours && formatHours(place.opening_hours),
  "영업시간 메모": (place) => place.hours_text,
  한국어: (place) => (place.korean_spoken ? "통해요" : "안 통해요"),
  소개: (place) => place.description,
  가격: (place) => place.prices.map(({ name, yen }) => `${name} ${formatPrice(yen)}`).join("\n"),
  홈페이지: (place) => place.website_url,
  예약: (place) => place.booking_url,
  인스타그램: (place) => place.instagram,
};

/** The moderator's card shows these above the details. */
const HEADING_LABELS = ["이름", "분류", "주소", "한국어"];

/** All other text that verifying `place` would publish, one labelled field per line. */
export function formatReviewDetails(place: PlaceContent): string {
  return Object.entries(TEXT_FIELDS)
    .filter(([label, getText]) => !HEADING_LABELS.includes(label) && getText(place))
    .map(([label, getText]) => `${label}: ${getText(place)}`)
    .join("\n");
}

function formatPhotoChange(before: string[], after: string[]): string {
  const addedCount = after.filter((url) => !before.includes(url)).length;
  const removedCount = before.filter((url) => !after.includes(url)).length;
  if (addedCount + removedCount === 0) return "순서 바뀜";
  return joinDetails(
    addedCount > 0 && `${addedCount}장 추가`,
    removedCount > 0 && `${removedCount}장 삭제`,
  );
}

/** Returns the lines of `text` that `otherText` lacks. */
function omitSharedLines(text: string, otherText: string): string {
  const otherLines = new Set(otherText.split("\n"));
  return text
    .split("\n")
    .filter((line) => !otherLines.has(line))
    .join("\n");
}

/** A price list shows only the items that differ, unless they were just reordered. */
function createTextChange(label: string, before: string, after: string): PlaceChange {
  const removed = omitSharedLines(before, after);
  const added = omitSharedLines(after, before);
  if (label === "가격" && (removed || added))
    return { label, before: removed || "없음", after: added || "삭제" };
  return { label, before: before || "없음", after: after || "없음" };
}

/** Lists each field that differs between two versions of a place, worded for display. */
export function listPlaceChanges(before: PlaceContent, after: PlaceContent): PlaceChange[] {
  const changes: PlaceChange[] = Object.entries(TEXT_FIELDS)
    .filter(([, getText]) => getText(before) !== getText(after))
    .map(([label, getText]) =>
      createTextChange(label, getText(before) ?? "", getText(after) ?? ""),
    );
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

/** Adds both coordinates when `changes` move the place, since the server would geocode a lone address. */
export function includePin(
  changes: Partial<PlaceContent>,
  { lat, lng }: Point,
): Partial<PlaceContent> {
  const hasMoved = "address" in changes || "lat" in changes || "lng" in changes;
  return hasMoved ? { ...changes, lat, lng } : changes;
}

/** Returns the public value of each field in `changes`. Sending them withdraws that edit. */
export function getRevertingChanges(
  place: PlaceContent,
  changes: Partial<PlaceContent>,
): Partial<PlaceContent> {
  return includePin(getChangedFields({ ...place, ...changes }, place), place);
}
