import type { Instant } from "@/contract/japanTime";
import type { Clock } from "@/server/infrastructure/clock";

/** A running clock that can be moved. */
export interface MovableClock extends Clock {
  set(instant: Instant): void;
  advance(milliseconds: number): void;
}

export function createMovableClock(): MovableClock {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    set(instant) {
      offset = new Date(instant).getTime() - Date.now();
    },
    advance(milliseconds) {
      offset += milliseconds;
    },
  };
}
