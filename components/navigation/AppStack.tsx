import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { useDevice } from "@/providers/DeviceContext";

import { getStackOptions } from "./getStackOptions";

/** A native stack with the app's headers. */
export function AppStack(): ReactNode {
  const { BackButton } = useDevice().controls;
  return <Stack screenOptions={(context) => getStackOptions(context, BackButton)} />;
}
