import type { Hazard } from "@/contract/shelters";

export type Severity = "danger" | "warning" | "info";

export interface AlertTerm {
  /** Unique, and in NFKC form like `aliases`. */
  ja: string;
  aliases?: readonly string[];
  ko: string;
  severity: Severity;
  meaning: string;
  action?: string;
  /** The alert level, 1 to 5, that the term names or is equivalent to. */
  level?: number;
  /** The hazard whose evacuation sites apply. */
  hazard?: Hazard;
}
