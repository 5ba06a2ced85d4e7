export interface KeyedSemaphore {
  /** Resolves to false if no slot of `key` becomes free in time. Waiters are served in order. */
  acquire(key: string): Promise<boolean>;
  release(key: string): void;
  hasWaiters(key: string): boolean;
}

interface Slots {
  usedCount: number;
  waiters: Set<() => void>;
}

/** Gives each key `slotCount` slots. A key whose slots are all free uses no memory. */
export function createKeyedSemaphore(slotCount: number, timeoutMs: number): KeyedSemaphore {
  const slotsByKey = new Map<string, Slots>();

  function waitForRelease({ waiters }: Slots): Promise<boolean> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => {
        waiters.delete(takeSlot);
        resolve(false);
      }, timeoutMs);
      function takeSlot(): void {
        clearTimeout(timer);
        waiters.delete(takeSlot);
        resolve(true);
      }
      waiters.add(takeSlot);
    });
  }

  return {
    async acquire(key) {
      const slots = slotsByKey.get(key) ?? { usedCount: 0, waiters: new Set() };
      slotsByKey.set(key, slots);
      if (slots.usedCount === slotCount) return waitForRelease(slots);
      slots.usedCount += 1;
      return true;
    },

    release(key) {
      const slots = slotsByKey.get(key);
      if (!slots) return;
      const [nextWaiter] = slots.waiters;
      if (nextWaiter) return nextWaiter();
      slots.usedCount -= 1;
      if (slots.usedCount === 0) slotsByKey.delete(key);
    },

    hasWaiters: (key) => Boolean(slotsByKey.get(key)?.waiters.size),
  };
}
