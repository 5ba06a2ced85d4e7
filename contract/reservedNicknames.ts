import { matchKey } from "./matching";

/** Reserved anywhere in a nickname. */
// prettier-ignore
const RESERVED_SUBSTRINGS = [
  "운영자", "운영진", "운영팀", "관리자", "관리팀", "고객센터", "공식계정", "모더레이터", "어드민",
  "탈퇴한회원", "탈퇴회원", "마이도", "maido", "moderator", "administrator", "運営", "管理者", "管理人",
];

/** Reserved only as a whole nickname, since ordinary ones contain them: badminton, 시스템엔지니어. */
// prettier-ignore
const RESERVED_NAMES = [
  "admin", "staff", "system", "official", "support", "시스템", "스태프", "스탭", "매니저", "관리인",
  "공식", "공지", "공지사항", "알림", "글쓴이", "작성자", "알수없음", "まいど", "すたっふ", "公式",
];

/** Whether `nickname` passes for staff or the system, ignoring digits, punctuation and symbols. */
export function isReservedNickname(nickname: string): boolean {
  const letters = matchKey(nickname).replace(/\P{L}/gu, "");
  return (
    RESERVED_NAMES.includes(letters) || RESERVED_SUBSTRINGS.some((text) => letters.includes(text))
  );
}
