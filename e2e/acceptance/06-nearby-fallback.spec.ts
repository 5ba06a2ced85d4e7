import { expect, test } from "../support/fixtures";

import { NAMBA_STATION } from "@/services/map/geometry";
import { createVerifiedPlace, offsetNorth } from "@/test-utils/places";

test("6. with location denied, Nearby shows the central fallback and a link to turn it on", async ({
  openApp,
  server,
}) => {
  await createVerifiedPlace(server, { name: "난바 치과", ...offsetNorth(NAMBA_STATION, 200) });
  await createVerifiedPlace(server, { name: "우메다 치과", ...offsetNorth(NAMBA_STATION, 4000) });
  const phone = await openApp("/", { permissions: [] });
  await phone.openTab("장소");

  await expect(phone.text("위치가 꺼져 있어서 난바역 주변을 보여 드려요")).toBeVisible();
  await expect(phone.button(/치과.*m$/)).toHaveText([/난바 치과.*200m/, /우메다 치과.*4km/]);
  await expect(phone.button("위치 켜기")).toBeVisible();
});
