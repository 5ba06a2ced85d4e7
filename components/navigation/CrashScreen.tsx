import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";

import { FailureState } from "@/components/ui/States";
import { usePalette } from "@/hooks/ui/usePalette";
import { AppearanceProvider } from "@/providers/AppearanceProvider";
import { useDevice } from "@/providers/DeviceContext";

function Apology({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <View style={{ flex: 1, backgroundColor: usePalette().page }}>
      <FailureState error={error} onRetry={retry} />
    </View>
  );
}

/** Takes the place of the root layout, providers and all, when a screen throws. */
export function CrashScreen(props: ErrorBoundaryProps): ReactNode {
  const { crashReporter } = useDevice();
  useEffect(() => {
    crashReporter.report(props.error);
    SplashScreen.hide();
  }, [crashReporter, props.error]);

  return (
    <AppearanceProvider>
      <Apology {...props} />
    </AppearanceProvider>
  );
}
