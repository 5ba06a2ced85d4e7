import { nicknameField } from "@/contract/account";

test.each([
  "운영진",
  "탈퇴한 회원",
  "운.영.팀",
  "ＡＤＭＩＮ_01",
  "Maido공식",
  "글쓴이",
  "スタッフ",
])("%s is reserved", (nickname) => {
  expect(nicknameField.safeParse(nickname).success).toBe(false);
});

test.each(["badminton", "시스템엔지니어", "공지영팬"])("%s is allowed", (nickname) => {
  expect(nicknameField.safeParse(nickname).success).toBe(true);
});
