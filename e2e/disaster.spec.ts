import { NAMBA_STATION } from "@/services/map/geometry";
import { importGsiCsv, SITE_CSV } from "@/test-utils/shelters";

import { expect, test } from "./support/fixtures";
import { grantLocation } from "./support/location";

const LEVEL_4_ALERT =
  "【警戒レベル４】避難指示\n大阪市です。津波のおそれがあります。ただちに避難してください。";

test("an offline guest reads a level 4 alert and finds the nearest tsunami site", async ({
  openApp,
  server,
}) => {
  await importGsiCsv(server, SITE_CSV);
  const phone = await openApp("/", grantLocation(NAMBA_STATION));
  await phone.page.waitForFunction(() => localStorage.getItem("maido.shelters"));
  await phone.goOffline();
  await phone.restart();

  await phone.tap("긴급 전화");
  await phone.tap(/^지진·태풍이 났을 때/);
  await phone.tap(/^재난 문자 읽기/);
  await phone.field("일본어 알림").fill(LEVEL_4_ALERT);
  await expect(phone.role("heading", "경계 레벨 4")).toBeVisible();

  await phone.tap("가까운 대피 장소 찾기");
  await expect(phone.button(/길찾기$/).first()).toHaveAccessibleName("みなみ住宅 1号館 길찾기");
  await expect(phone.text("북쪽 200m")).toBeVisible();
});

test("without a position, sites are measured from the chosen station", async ({
  openApp,
  server,
}) => {
  await importGsiCsv(server, SITE_CSV);
  const phone = await openApp("/disaster/shelters");
  await phone.tap("지진");
  await phone.tap("가까운 역으로 찾기");
  await phone.field("역 이름").fill("난바역");
  await phone.tap(/^난바역/);
  await expect(phone.button(/길찾기$/).first()).toHaveAccessibleName("駅前公園 길찾기");
});

test("the typhoon guide leads to a site, although none is designated for storm surge", async ({
  openApp,
  server,
}) => {
  await importGsiCsv(server, SITE_CSV);
  const phone = await openApp("/disaster/guide/typhoon", grantLocation(NAMBA_STATION));
  await phone.tap("가까운 대피 장소 찾기");
  await expect(phone.button(/길찾기$/).first()).toHaveAccessibleName("みなみ住宅 1号館 길찾기");
});
