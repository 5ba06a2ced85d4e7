import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";

import { DeviceContext } from "@/providers/DeviceContext";
import type { Device } from "@/services/device";

const routes = require.context("./app", true, /\.tsx$/);

/** What both entries render: the same routes around the device that each hands in. */
export function Root({ device }: { device: Device }): ReactNode {
  return (
    <DeviceContext value={device}>
      <ExpoRoot context={routes} />
    </DeviceContext>
  );
}
