import { toPlainAscii } from "@/contract/text";

export interface Dialer {
  /** Opens the phone app with `dialString` filled in. Resolves false if it did not open. */
  open(dialString: string): Promise<boolean>;
}

/** Reduces `phoneNumber` to ASCII digits and a leading "+": "＋82-2-3210" gives "+8223210". */
export function formatDialString(phoneNumber: string): string {
  const symbols = toPlainAscii(phoneNumber).replace(/[^\d+]/g, "");
  const prefix = symbols.startsWith("+") ? "+" : "";
  return prefix + symbols.replaceAll("+", "");
}
