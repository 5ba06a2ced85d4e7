import { WASTE_ITEMS } from "@/content/waste/items";
import { expect, test } from "@/e2e/support/fixtures";

test("11. searching ペットボトル shows the recyclable category and its note", async ({
  openApp,
}) => {
  const { note } = WASTE_ITEMS.find(({ name_ja }) => name_ja === "ペットボトル");
  const phone = await openApp("/waste", { offline: true });

  await phone.field(/버릴 물건/).fill("ペットボトル");

  await expect(phone.button(/^음식물 쓰레기/)).toBeHidden();
  const result = phone.button(/^페트병 ペットボトル/);
  await expect(result.getByText("재활용", { exact: true })).toBeVisible();
  await expect(result).toContainText(note);
});
