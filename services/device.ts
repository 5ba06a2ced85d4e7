import type { ComponentType } from "react";

import type { MapProps } from "./map/map";
import type { ClipPlayer } from "./learn/clipPlayer";
import type { Dialer } from "./emergency/dialer";
import type { Locator } from "./map/location";
import type { PhotoPicker } from "./photos/photoPicker";
import type { PushGateway } from "./notices/pushGateway";
import type { ReminderScheduler } from "./notices/reminders";
import type { Controls } from "./ui/controls";

/** "active" holds the session's token; "ended" those that the server has yet to hear the end of. */
export type TokenSlot = "active" | "ended";

export interface TokenStore {
  read(slot: TokenSlot): Promise<string | null>;
  write(slot: TokenSlot, value: string | null): Promise<void>;
}

export interface CrashReporter {
  report(error: unknown): void;
}

export interface NetworkMonitor {
  /** Returns what stops the listening. */
  onChange(listener: (isOnline: boolean) => void): () => void;
}

/** All that the app takes from the device. Each entry point hands in its own. */
export interface Device {
  apiUrl: string;
  appVersion: string | undefined;
  TabBar: ComponentType;
  controls: Controls;
  /** Null in a build that has no map. */
  Map: ComponentType<MapProps> | null;
  tokenStore: TokenStore;
  crashReporter: CrashReporter;
  network: NetworkMonitor;
  clipPlayer: ClipPlayer;
  dialer: Dialer;
  locator: Locator;
  photoPicker: PhotoPicker;
  reminderScheduler: ReminderScheduler;
  push: PushGateway;
}
