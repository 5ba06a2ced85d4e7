import { WASTE_ITEMS } from "@/content/waste/items";
import { expect, test } from "@/e2e/support/fixtures";

test("11. searching ペットボトル shows the recyclable category and its note", async ({
  openApp,
}) => {
  const { note } = WASTE_ITEMS.find(({ name_ja }) => name_ja === "ペットボトル");
  const phone = await openApp("/waste", { offline: true });

  await phone.field(/버릴 물건/).fill("ペットボトル");

  const firstResult = phone.button(/ペットボトル/).first();
  await expect(firstResult.getByText("페트병", { exact: true })).toBeVisible();
  await expect(firstResult.getByText("재활용", { exact: true })).toBeVisible();
  await expect(firstResult).toContainText(note);
});
