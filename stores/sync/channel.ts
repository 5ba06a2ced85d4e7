import type { Api } from "@/services/api/client";

/**
 * Calls the server as the member whom the run began for. Once that member has gone it throws, both
 * before sending and in place of a reply, so whatever it returns is safe to store straight away.
 */
export type SyncCall = Api["call"];

/** Data that is saved on the phone first and follows its member. List it in `channels.ts`. */
export interface SyncChannel {
  /** Tells of every change to the data; a store's own `subscribe` will do. */
  subscribe(listener: () => void): () => void;
  /** Whether the phone holds changes that the server has not confirmed. It must be cheap. */
  hasUnsynced(): boolean;
  /** Sends those changes and takes in the server's. When it throws, it is run again later. */
  sync(call: SyncCall): Promise<void>;
}
