import type { Pool } from "pg";

import type { ContactOverride } from "@/contract/config";
import type { RateValue } from "@/contract/rate";
import type { WeatherValue } from "@/contract/weather";

import type { Clock } from "./infrastructure/clock";
import type { FileStore } from "./infrastructure/fileStore/store";
import type { Mailer } from "./infrastructure/mail/mailer";
import type { PushSender } from "./infrastructure/pushRelay/sender";

/** Fetches the current value of a feed. Rejects on a failed, late or invalid response. */
export type FeedClient<Value> = () => Promise<Value>;

/** The server's dependencies, injected by each entry point. */
export interface ServerDependencies {
  pool: Pool;
  mailer: Mailer;
  /** If undefined, notices are delivered to the inbox only. */
  pushSender?: PushSender;
  clock: Clock;
  photoStore: FileStore;
  fetchRate?: FeedClient<RateValue>;
  fetchWeather?: FeedClient<WeatherValue>;
  contactOverrides?: ContactOverride[];
  /** The base of share links, without a trailing slash. If undefined, nothing is shared by link. */
  publicUrl?: string;
  supportEmail?: string;
  /** An older app asks for an update. If undefined, every version is supported. */
  minAppVersion?: string;
  storeUrls?: { ios?: string; android?: string };
  logLevel: "info" | "warn" | "error" | "silent";
  /** Comma-separated addresses or ranges that replace `DEFAULT_TRUSTED_PROXIES`. */
  trustProxy?: string;
}
