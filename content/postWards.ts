import { WARDS } from "./wards";

/** The Korean name of each `ward_id` that a sale can have. */
export const POST_WARD_NAMES = new Map<string, string>([
  ...WARDS.map(({ id, name_ko }) => [id, name_ko] as const),
  ["outside", "오사카시 밖"],
]);
