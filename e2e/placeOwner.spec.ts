import { listMyPlaces, updatePlace } from "@/contract/places";
import { importAddressRecords } from "@/server/features/addresses/importer";
import { NAMBA_STATION } from "@/services/map/geometry";
import { createVerifiedPlace, submitPendingPlace, submitPlaceStatus } from "@/test-utils/places";

import { expect, test } from "./support/fixtures";

const KNOWN_ADDRESS = "中央区西心斎橋2-3-4";
const TOWN_POSITION = { lat: 34.6705, lng: 135.4985 };
let owner;

test.beforeEach(async ({ server }) => {
  owner = await server.newMember();
  await importAddressRecords(server.db, [
    { city: "大阪市中央区", town: "西心斎橋二丁目", ...TOWN_POSITION },
  ]);
});

async function fetchOwnedPlaces() {
  return (await owner.call(listMyPlaces)).items;
}

async function fillRequiredFields(phone, address) {
  await phone.field("이름").fill("헤어 모퉁이");
  await phone.role("checkbox", "미용실").click();
  await phone.field("주소").fill(address);
}

async function confirmSuggestedPin(phone) {
  await phone.tap("지도에서 위치 확인");
  await phone.tap("이 위치로 정하기");
}

test("a member registers a place at its geocoded position", async ({ openApp }) => {
  const phone = await openApp("/places", { as: owner });
  await phone.tap("장소 등록");
  await fillRequiredFields(phone, KNOWN_ADDRESS);
  await confirmSuggestedPin(phone);
  await phone.tap("등록하기");
  await expect(phone.text(/운영진이 확인하고 있어요/)).toBeVisible();
  expect(await fetchOwnedPlaces()).toMatchObject([
    { name: "헤어 모퉁이", category: "salon", ...TOWN_POSITION },
  ]);
});

test("an unknown address requires the member to place the pin", async ({ openApp }) => {
  const phone = await openApp("/register-place", { as: owner });
  await fillRequiredFields(phone, "난바역 근처");
  await phone.tap("지도에서 위치 확인");
  await expect(phone.button("이 위치로 정하기")).toBeDisabled();
  await phone.role("group", "지도").click();
  await phone.tap("이 위치로 정하기");
  await expect(phone.text("위치를 정했어요")).toBeVisible();
});

test("a changed address requires the pin to be confirmed again", async ({ openApp }) => {
  const phone = await openApp("/register-place", { as: owner });
  await fillRequiredFields(phone, KNOWN_ADDRESS);
  await confirmSuggestedPin(phone);
  await phone.field("주소").fill("北区梅田1-1");
  await phone.tap("등록하기");
  await expect(phone.text("주소가 바뀌었어요. 위치를 다시 확인해 주세요")).toBeVisible();
});

test("a draft that failed offline is sent after a restart", async ({ openApp }) => {
  const phone = await openApp("/register-place", { as: owner });
  await fillRequiredFields(phone, KNOWN_ADDRESS);
  await confirmSuggestedPin(phone);
  await phone.goOffline();
  await phone.tap("등록하기");
  await expect(phone.text(/오프라인 상태예요/)).toBeVisible();

  await phone.goOnline();
  await phone.restart();
  await phone.tap("등록하기");
  await expect(phone.role("heading", "헤어 모퉁이")).toBeVisible();
});

test("a draft whose response was lost says that its place is already registered", async ({
  openApp,
}) => {
  const phone = await openApp("/register-place", { as: owner });
  await fillRequiredFields(phone, KNOWN_ADDRESS);
  await confirmSuggestedPin(phone);
  await phone.dropNextResponse("**/api/places");
  await phone.tap("등록하기");
  await expect(phone.text(/오프라인 상태예요/)).toBeVisible();

  await phone.restart();
  await expect(phone.text(/이 장소는 이미 등록됐어요/)).toBeVisible();
});

test("edited hours are shown at once, with no review", async ({ openApp, server }) => {
  const place = await createVerifiedPlace(server, {}, owner);
  const phone = await openApp(`/place/${place.id}`, { as: owner });
  await phone.tap("장소 관리");
  await phone.tap("수정");
  await phone.tap("영업시간 넣기");
  await phone.pickTime("닫는 시간", "20:00");
  await phone.tap("완료");
  await phone.tap("저장");
  await expect(phone.text(/^인증됨/)).toBeVisible();
  await expect(phone.text("10:00–20:00")).toBeVisible();
});

test("an edited name waits for review while the place stays verified", async ({
  openApp,
  server,
}) => {
  await createVerifiedPlace(server, {}, owner);
  const phone = await openApp("/my", { as: owner });
  await phone.tap("내 장소");
  await phone.tap("서울치과 관리");
  await phone.tap("수정");
  await phone.field("이름").fill("부산치과");
  await phone.tap("저장");
  await expect(phone.button(/서울치과 인증됨 고친 내용을 운영진이 확인하고 있어요/)).toBeVisible();
});

test("adding a floor to the address keeps the pin", async ({ openApp }) => {
  const place = await submitPendingPlace(owner, { address: KNOWN_ADDRESS, ...NAMBA_STATION });
  const phone = await openApp(`/register-place?id=${place.id}`, { as: owner });
  const address = `${KNOWN_ADDRESS} 2F`;
  await phone.field("주소").fill(address);
  await confirmSuggestedPin(phone);
  await phone.tap("저장");
  await expect.poll(fetchOwnedPlaces).toMatchObject([{ address, ...NAMBA_STATION }]);
});

test("My places shows why a place was rejected", async ({ openApp, server }) => {
  const place = await submitPendingPlace(owner);
  await submitPlaceStatus(server, place.id, { status: "rejected", reason: "주소가 달라요" });
  const phone = await openApp("/my/places", { as: owner });
  await expect(phone.button(/반려됨.*주소가 달라요/)).toBeVisible();
});

test("a rejected place's banner opens its form", async ({ openApp, server }) => {
  const place = await submitPendingPlace(owner);
  await submitPlaceStatus(server, place.id, { status: "rejected", reason: "주소가 달라요" });
  const phone = await openApp(`/place/${place.id}`, { as: owner });
  await phone.tap("수정하기");
  await expect(phone.field("이름")).toHaveValue(place.name);
});

test("the owner deletes a place after a confirmation", async ({ openApp }) => {
  await submitPendingPlace(owner);
  const phone = await openApp("/my/places", { as: owner });
  await phone.tap(/서울치과 확인 중/);
  await phone.tap("장소 관리");
  await phone.tap("삭제");
  await phone.confirm("삭제");
  await expect(phone.text("등록한 장소가 없어요")).toBeVisible();
});

test("the push about a verification updates the owner's open screen", async ({
  openApp,
  server,
}) => {
  const phone = await openApp("/register-place", { as: owner });
  await fillRequiredFields(phone, KNOWN_ADDRESS);
  await confirmSuggestedPin(phone);
  const tokenUpload = phone.page.waitForResponse("**/me/push-token");
  await phone.tap("등록하기");
  await tokenUpload;
  await phone.text(/운영진이 확인하고 있어요/).waitFor();

  const [place] = await fetchOwnedPlaces();
  await submitPlaceStatus(server, place.id, { status: "verified" });
  await expect(phone.text(/^인증됨/)).toBeVisible();
});

test("the member can place the pin after the geocoding request fails", async ({ openApp }) => {
  const phone = await openApp("/register-place", { as: owner, offline: true });
  await fillRequiredFields(phone, KNOWN_ADDRESS);
  await phone.tap("지도에서 위치 확인");
  await phone.role("group", "지도").click();
  await phone.tap("이 위치로 정하기");
  await expect(phone.text("위치를 정했어요")).toBeVisible();
});

test("saving keeps another device's change to a different field", async ({ openApp }) => {
  const { id } = await submitPendingPlace(owner);
  const phone = await openApp(`/register-place?id=${id}`, { as: owner });
  await phone.field(/영업시간/).fill("10:00–20:00");
  await owner.call(updatePlace, { params: { id }, body: { name: "부산치과" } });
  await phone.tap("저장");
  await expect
    .poll(fetchOwnedPlaces)
    .toMatchObject([{ name: "부산치과", hours_text: "10:00–20:00" }]);
});
