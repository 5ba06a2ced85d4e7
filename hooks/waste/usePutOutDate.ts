import { DAY_MS, HOUR_MS } from "@/contract/japanTime";
import { createDateHook } from "@/hooks/ui/useToday";

/** Waste must be out by 08:30 on its collection day. */
const PUT_OUT_DEADLINE_MS = 8.5 * HOUR_MS;

/** The first date on which waste can still be put out: today until the deadline, then tomorrow. */
export const usePutOutDate = createDateHook(DAY_MS - PUT_OUT_DEADLINE_MS);
