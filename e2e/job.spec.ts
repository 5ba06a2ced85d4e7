import { fetchPosts } from "@/test-utils/community";
import { createTarget } from "@/test-utils/moderation";

import { expect, test } from "./support/fixtures";

test("a job below the minimum wage is posted after a warning, and then closed", async ({
  openApp,
  server,
}) => {
  const employer = await server.newMember();
  await createTarget("place", employer, await server.newMember({ moderator: true }));
  const phone = await openApp("/compose?board=job", { as: employer });
  await phone.field("제목").fill("접수 직원 구해요");
  await phone.field("급여").fill("시급 1000엔");
  await phone.role("checkbox", /서울치과/).click();
  await phone.field("하는 일").fill("접수");
  await phone.field("연락처").fill("https://example.com/join에서 지원");
  await phone.field("내용").fill("주 3일이에요");
  await phone.tap("등록");
  await phone.confirm("그대로 올리기");

  await expect(phone.role("link", "https://example.com/join")).toBeVisible();
  await expect(phone.text(/시급 1,000엔은 .*최저임금/)).toBeVisible();
  await expect(phone.button("서울치과 정보 보기")).toBeVisible();
  await phone.tap("모집 마감하기");
  await expect(phone.text("모집을 마감했어요")).toBeVisible();
  expect(await fetchPosts(server.guest, { board: "job", open: "true" })).toEqual([]);
});
