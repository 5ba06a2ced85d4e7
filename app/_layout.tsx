import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { StudyReminders } from "@/components/learn/StudyReminders";
import { DeadlineReminders } from "@/components/checklists/DeadlineReminders";
import { AppStack } from "@/components/navigation/AppStack";
import { DialogHost } from "@/components/ui/DialogHost";
import { RootToastHost } from "@/components/ui/ToastHost";
import { useFeed } from "@/hooks/api/useFeed";
import { useChatSocket } from "@/hooks/chat/useChatSocket";
import { useOutboxSender } from "@/hooks/chat/useOutboxSender";
import { useCollectionReminders } from "@/hooks/waste/useCollectionReminders";
import { usePhotoCacheCleanup } from "@/hooks/photos/usePhotoCacheCleanup";
import { usePickedPhotoCleanup } from "@/hooks/photos/usePickedPhotoCleanup";
import { usePushes } from "@/hooks/notices/usePushes";
import { useReminderTaps } from "@/hooks/notices/useReminderTaps";
import { useResumeSignIn } from "@/hooks/account/useResumeSignIn";
import { useSessionUpkeep } from "@/hooks/account/useSessionUpkeep";
import { useShelterPrefetch } from "@/hooks/disaster/useShelterPrefetch";
import { useStartUp } from "@/hooks/navigation/useStartUp";
import { useSync } from "@/hooks/sync/useSync";
import { AppearanceProvider } from "@/providers/AppearanceProvider";
import { ConnectionProvider } from "@/providers/ConnectionProvider";

export { CrashScreen as ErrorBoundary } from "@/components/navigation/CrashScreen";

/** Puts the tabs behind a screen that a link or a push opens. */
export const unstable_settings = { anchor: "(tabs)" };

void SplashScreen.preventAutoHideAsync();

function RootStack(): ReactNode {
  // Keeps `min_app_version` current on every screen.
  useFeed("config");
  useSessionUpkeep();
  useResumeSignIn();
  usePhotoCacheCleanup();
  usePickedPhotoCleanup();
  usePushes();
  useChatSocket();
  useOutboxSender();
  useReminderTaps();
  useSync();
  useShelterPrefetch();
  useCollectionReminders();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <>
      <AppStack />
      <StudyReminders />
      <DeadlineReminders />
    </>
  );
}

function StartUpGate(): ReactNode {
  return useStartUp() && <RootStack />;
}

export default function AppShell(): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppearanceProvider>
          <ConnectionProvider>
            <StartUpGate />
            <DialogHost />
            <RootToastHost />
          </ConnectionProvider>
        </AppearanceProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
