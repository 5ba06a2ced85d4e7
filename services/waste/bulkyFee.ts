import type { WasteItem } from "@/content/waste/items";
import { formatNumber } from "@/services/ui/format";

/** Returns the fee with its unit, or says that it is unknown. Null outside the bulky stream. */
export function formatBulkyFee({ stream, fee, listedAs }: WasteItem): string | null {
  if (stream.id !== "bulky") return null;
  if (!fee) return "수수료는 품목표에 나와 있지 않아요. 예약할 때 확인해 주세요.";
  const amount = `${fee.unit} ${formatNumber(fee.yen)}엔`;
  return listedAs
    ? `가까운 품목의 수수료는 ${amount}이에요. 예약할 때 확인해 주세요.`
    : `대형 쓰레기 수수료 ${amount}`;
}
