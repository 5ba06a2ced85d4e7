import { SHORTCUTS } from "@/constants/shortcuts";
import { WASTE_ITEMS } from "@/content/waste/items";
import { WASTE_STREAMS } from "@/content/waste/streams";
import { type BundledItem, createLinkItem } from "@/services/search/bundledItem";
import { getWasteSearchFields } from "@/services/waste/wasteSearch";

export function listWasteItems(): BundledItem[] {
  return [
    ...WASTE_STREAMS.map(({ id, name_ko, name_ja }) => {
      const link = { ...SHORTCUTS.wasteDictionary, title: name_ko, detail: "내는 법과 품목" };
      return createLinkItem("waste", `${link.href}?stream=${id}`, link, { names: [name_ja] });
    }),
    ...WASTE_ITEMS.map((wasteItem): BundledItem => {
      const { names, aliases } = getWasteSearchFields(wasteItem);
      const href = `/waste/${wasteItem.id}` as const;
      return { kind: "waste", href, row: { type: "waste", wasteItem }, fields: { names, aliases } };
    }),
  ];
}
