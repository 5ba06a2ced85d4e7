import { renderRouter } from "expo-router/testing-library";

import { createPhone } from "@/device/phone";
import { DeviceContext } from "@/providers/DeviceContext";
import type { Device } from "@/services/device";

/** The routes with the release adapters, over mocked native modules and no reachable server. */
export function renderApp(initialUrl = "/", adapters: Partial<Device> = {}) {
  const device = { ...createPhone(), ...adapters };
  const wrapper = ({ children }) => <DeviceContext value={device}>{children}</DeviceContext>;
  return renderRouter("./app", { initialUrl, wrapper });
}
