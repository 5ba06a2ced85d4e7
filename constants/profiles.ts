import type { ProfileType } from "@/contract/account";

export const PROFILE_LABELS: Record<ProfileType, string> = {
  student: "유학생",
  working_holiday: "워킹홀리데이",
  expat: "주재원",
  resident: "장기 거주자",
  traveler: "여행자",
};
