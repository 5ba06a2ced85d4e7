import type { Source } from "@/content/source";
import type { Department } from "@/contract/departments";
import type { Point } from "@/contract/geography";
import type { OpeningHours } from "@/contract/openingHours";

export type KoreanSupport = "staff" | "interpreter" | "remote" | "device" | "unspecified";

export interface PublicPlace {
  /** Saved places and plans store it, so it is never changed or reused. */
  id: string;
  kind: "consulate" | "immigration" | "ward_office" | "police" | "after_hours_clinic" | "hospital";
  name_ko: string;
  name_ja: string;
  aliases?: readonly string[];
  address: string;
  /** Null when no source gives coordinates: show no pin, and give directions by address. */
  position: Point | null;
  phone: string | null;
  /** Null when unknown. At a hospital, these are the outpatient reception hours. */
  hours: OpeningHours | null;
  /** Only those that the source names, so a general hospital may have more. */
  departments?: readonly Department[];
  /** Overrides `hours` for a department. */
  hoursByDepartment?: Partial<Record<Department, OpeningHours>>;
  koreanSupport?: readonly KoreanSupport[];
  note?: string;
  source: Source;
}
