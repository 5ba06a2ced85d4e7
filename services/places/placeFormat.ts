import { WARDS } from "@/content/wards";
import { formatMoney } from "@/contract/costFormat";
import { type Department, DEPARTMENT_NAMES } from "@/contract/departments";
import { CATEGORY_NAMES, type Place, type PlaceBase, type PlaceEdit } from "@/contract/places";

import { isAddressOutsideOsaka } from "@/contract/prefecture";
import { formatNumber, joinDetails } from "@/services/ui/format";

/** Sakai, the prefecture's other city with wards, also has a 北区 and a 西区. */
const SAKAI_CITY = /堺市|사카이시/;
/** Longest first, since 東住吉区 contains 住吉区. */
const WARDS_BY_NAME_LENGTH = [...WARDS].sort(
  (left, right) => right.name_ja.length - left.name_ja.length,
);

/** Returns the Korean name of the Osaka City ward that `address` names, if it names one. */
export function findWardName(address: string): string | undefined {
  if (SAKAI_CITY.test(address) || isAddressOutsideOsaka(address)) return undefined;
  return WARDS_BY_NAME_LENGTH.find(
    (ward) => address.includes(ward.name_ja) || address.includes(ward.name_ko),
  )?.name_ko;
}

/** "맛집 · 주오구" */
export function formatPlaceMeta({
  category,
  address,
}: Pick<PlaceBase, "category" | "address">): string {
  return joinDetails(CATEGORY_NAMES[category], findWardName(address));
}

export function formatDepartments(departments: readonly Department[]): string {
  return departments.map((department) => DEPARTMENT_NAMES[department].ko).join(", ");
}

export function formatPrice(yen: number): string {
  return yen === 0 ? "무료" : formatMoney(yen, "JPY");
}

/** "180m" to the nearest 10 m, or "1.2km" from 1,000 m. */
export function formatDistance(metres: number): string {
  const roundedMetres = Math.max(10, Math.round(metres / 10) * 10);
  if (roundedMetres < 1000) return `${roundedMetres}m`;
  return `${formatNumber(Math.round(metres / 100) / 10)}km`;
}

const STATUS_MESSAGES = {
  pending: "운영진이 확인하고 있어요. 확인이 끝나면 공개돼요",
  rejected: "등록이 반려됐어요. 고쳐서 저장하면 다시 확인해요",
  hidden: "숨겨져서 다른 사람에게 보이지 않아요. 고쳐서 저장하면 다시 확인해요",
};

/** Explains why a place is not public, with its `status_reason`. Undefined for a verified place. */
export function formatStatusMessage({ status, status_reason }: Place): string | undefined {
  if (status === "verified") return undefined;
  const message = STATUS_MESSAGES[status];
  return status_reason ? `${message}\n사유: ${status_reason}` : message;
}

const EDIT_MESSAGES = {
  pending: "고친 내용을 운영진이 확인하고 있어요. 그동안 이전 내용이 공개돼요",
  rejected: "고친 내용이 반려됐어요. 이전 내용은 그대로 공개돼요",
};

export function formatEditMessage({ status, reason }: PlaceEdit): string {
  return reason ? `${EDIT_MESSAGES[status]}\n사유: ${reason}` : EDIT_MESSAGES[status];
}
