import { Stack } from "expo-router";
import { memo, type ReactNode } from "react";

import { useDevice } from "@/providers/DeviceContext";

import { getStackOptions } from "./getStackOptions";
import { MemberScope } from "./MemberScope";

/** The tabs' own stacks reset their screens, and sign-in continues while the member changes. */
const UNSCOPED_ROUTES = ["(tabs)", "(modals)/sign-in"];

/** A native stack with the app's headers. */
export const AppStack = memo(function AppStack(): ReactNode {
  const { BackButton } = useDevice().controls;
  return (
    <Stack
      screenOptions={(context) => getStackOptions(context, BackButton)}
      screenLayout={({ route, children }) =>
        UNSCOPED_ROUTES.includes(route.name) ? children : <MemberScope>{children}</MemberScope>
      }
    />
  );
});
