import { useRoute } from "expo-router/react-navigation";
import { useEffect, useEffectEvent } from "react";

import { useDevice } from "@/providers/DeviceContext";
import { readDraft, saveDraft } from "@/stores/ui/drafts";

/** The draft that names the screen whose picker or camera is open. */
const REQUEST_DRAFT_KEY = "photoRequest";

type LaunchPicker = () => Promise<string[]>;

function hasPendingRequest(screenId: string): boolean {
  const request = readDraft(REQUEST_DRAFT_KEY);
  return !!request && "screenId" in request && request.screenId === screenId;
}

/**
 * Android can destroy the app's activity while the camera or picker is open. If that happens to one
 * launched through the returned function, `onRecover` gets its photos when the same screen next mounts.
 */
export function usePhotoRecovery(
  onRecover: (addresses: string[]) => void,
): (launchPicker: LaunchPicker) => Promise<string[]> {
  const { photoPicker, crashReporter } = useDevice();
  const { name, params = {} } = useRoute();
  const screenId = JSON.stringify([name, params]);

  const recoverPhotos = useEffectEvent(async () => {
    saveDraft(REQUEST_DRAFT_KEY, null);
    const addresses = await photoPicker.recoverPhotos();
    if (addresses.length > 0) onRecover(addresses);
  });
  useEffect(() => {
    if (hasPendingRequest(screenId)) recoverPhotos().catch(crashReporter.report);
  }, [screenId, crashReporter]);

  return (launchPicker) => {
    saveDraft(REQUEST_DRAFT_KEY, { screenId });
    return launchPicker().finally(() => saveDraft(REQUEST_DRAFT_KEY, null));
  };
}
