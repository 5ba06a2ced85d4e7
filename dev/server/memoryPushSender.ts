import { PassThrough, type Readable } from "node:stream";

import type { Push, PushSender } from "@/server/infrastructure/pushRelay/sender";

export interface MemoryPushSender extends PushSender {
  /** Returns every push sent to `token`, oldest first. */
  listPushes(token: string): Push[];
  /** Streams the pushes for `token` as server-sent events, starting with the undelivered ones. */
  openEventStream(token: string): Readable;
}

/** In-memory stand-in for Gorush, APNs and FCM. */
export function createMemoryPushSender(): MemoryPushSender {
  const history: Push[] = [];
  const undelivered = new Set<Push>();
  const streamsByToken = new Map<string, PassThrough>();

  function flushPushes(): void {
    for (const push of undelivered) {
      const stream = streamsByToken.get(push.token);
      if (!stream?.writable) continue;
      stream.write(`data: ${JSON.stringify(push)}\n\n`);
      undelivered.delete(push);
    }
  }

  return {
    listPushes: (token) => history.filter((push) => push.token === token),
    async sendPushes(pushes) {
      history.push(...pushes);
      for (const push of pushes) undelivered.add(push);
      flushPushes();
      return [];
    },
    openEventStream(token) {
      const stream = new PassThrough();
      stream.write(": connected\n\n");
      streamsByToken.set(token, stream);
      flushPushes();
      return stream;
    },
  };
}
