import type { ProfileType } from "@/contract/account";

export const PROFILE_LABELS: Record<ProfileType, string> = {
  student: "유학생",
  working_holiday: "워킹홀리데이",
  expat: "주재원",
  traveler: "여행자",
};
