import { expect, test } from "../support/fixtures";
import { grantLocation } from "../support/location";
import { addPhotos } from "../support/photos";

const LOCATED_IN_NAMBA = grantLocation({ lat: 34.6668, lng: 135.5003 });

test("5. a registered place is listed, with a badge, only after a moderator verifies it", async ({
  openApp,
  server,
}) => {
  const owner = await openApp("/places", { as: await server.newMember(), ...LOCATED_IN_NAMBA });
  await owner.button("장소 등록").first().click();
  await owner.field("이름").fill("소라헤어");
  await owner.role("checkbox", "미용실").click();
  await owner.field("주소").fill("大阪市中央区難波3-1");
  await owner.tap("지도에서 위치 확인");
  await owner.tap("현재 위치");
  await owner.tap("이 위치로 정하기");
  await addPhotos(owner, 1);
  await owner.tap("등록하기");
  await expect(owner.text("장소를 등록했어요")).toBeVisible();

  const visitor = await openApp("/places", { as: await server.newMember() });
  await expect(visitor.text(/장소가 없어요/).first()).toBeVisible();
  await expect(visitor.text("소라헤어")).toHaveCount(0);

  const moderator = await openApp("/my", { as: await server.newMember({ moderator: true }) });
  await moderator.tap(/신고와 장소 검토/);
  await moderator.openTab("장소 1");
  await expect(moderator.button("사진 1 크게 보기")).toBeVisible();
  await moderator.tap("인증");
  await expect(moderator.text("검토할 장소가 없어요")).toBeVisible();

  await visitor.restart();
  const placeRow = visitor.button(/소라헤어/).last();
  await expect(placeRow.getByRole("img", { name: "인증됨" })).toBeVisible();
});
