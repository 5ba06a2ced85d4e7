import type { Department } from "@/contract/departments";
import type { OpeningHours } from "@/contract/openingHours";

import { AFTER_HOURS_CLINICS } from "./afterHoursClinics";
import { HOSPITALS } from "./hospitals";
import { OFFICES } from "./offices";
import { POLICE_STATIONS } from "./police";
import type { KoreanSupport, PublicPlace } from "./types";

export const PUBLIC_PLACES: readonly PublicPlace[] = [
  ...OFFICES,
  ...POLICE_STATIONS,
  ...AFTER_HOURS_CLINICS,
  ...HOSPITALS,
];

export const PUBLIC_PLACE_KIND_LABELS: Record<PublicPlace["kind"], string> = {
  consulate: "총영사관",
  immigration: "출입국관리국",
  ward_office: "구청",
  police: "경찰서",
  after_hours_clinic: "야간·휴일 진료소",
  hospital: "병원",
};

export const KOREAN_SUPPORT_LABELS: Record<KoreanSupport, string> = {
  staff: "한국어 안내 창구",
  interpreter: "한국어 통역사",
  remote: "전화·화상 통역",
  device: "번역기",
  unspecified: "한국어 지원(방법은 문의)",
};

export function findPublicPlace(id: string): PublicPlace | undefined {
  return PUBLIC_PLACES.find((place) => place.id === id);
}

export function isMedicalPlace({ kind }: PublicPlace): boolean {
  return kind === "hospital" || kind === "after_hours_clinic";
}

/** Returns the hours of `department`, or of the place without one. Null if unknown or not offered. */
export function getPublicPlaceHours(
  place: PublicPlace,
  department?: Department,
): OpeningHours | null {
  if (!department) return place.hours;
  if (!place.departments?.includes(department)) return null;
  // Outpatient hours say nothing about an emergency department.
  return place.hoursByDepartment?.[department] ?? (department === "emergency" ? null : place.hours);
}
