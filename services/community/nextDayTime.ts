import { timeField } from "@/contract/planTime";
import { toPlainAscii } from "@/contract/text";

/** Returns true when `input` is at or after the midnight that ends its date: "24:00", "자정", "밤 1시". */
export function isNextDayTime(input: string): boolean {
  const time = timeField.safeParse(input).data;
  if (!time) return false;
  const text = toPlainAscii(input);
  return text.startsWith("24") ? time < "01:00" : /^(자정|밤)/.test(text) && time < "06:00";
}
