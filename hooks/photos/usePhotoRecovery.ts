import { useRoute } from "expo-router/react-navigation";
import { useEffect, useEffectEvent } from "react";
import { z } from "zod";

import { useDevice } from "@/providers/DeviceContext";
import { confirm } from "@/stores/ui/dialogs";
import { readDraft, saveDraft } from "@/stores/ui/drafts";

/** The draft that names the screen whose picker or camera is open. */
const REQUEST_DRAFT_KEY = "photoRequest";
const requestSchema = z.object({ screenId: z.string(), launchedAt: z.number() });

type LaunchPicker = () => Promise<string[]>;

/**
 * Android can kill the app while the camera or picker is open. If that happens to one launched through
 * the returned function, the same screen offers its photos to `onRecover` when it next mounts.
 */
export function usePhotoRecovery(
  onRecover: (addresses: string[]) => void,
): (launchPicker: LaunchPicker) => Promise<string[]> {
  const { photoPicker, crashReporter } = useDevice();
  const { name, params = {} } = useRoute();
  const screenId = JSON.stringify([name, "id" in params ? params.id : null]);

  const recoverPhotos = useEffectEvent(async (launchedAt: number) => {
    saveDraft(REQUEST_DRAFT_KEY, null);
    const addresses = await photoPicker.recoverPhotos(launchedAt);
    if (addresses.length === 0) return;
    // A chat sends a photo at once, and the shot may be days old.
    const isConfirmed = await confirm({
      title: "올리려던 사진이 있어요",
      message: "사진을 찍거나 고르는 동안 앱이 꺼졌어요. 그 사진을 지금 올릴까요?",
      label: "올리기",
    });
    if (isConfirmed) onRecover(addresses);
  });
  useEffect(() => {
    const request = requestSchema.safeParse(readDraft(REQUEST_DRAFT_KEY)).data;
    if (request?.screenId === screenId)
      recoverPhotos(request.launchedAt).catch(crashReporter.report);
  }, [screenId, crashReporter]);

  return (launchPicker) => {
    saveDraft(REQUEST_DRAFT_KEY, { screenId, launchedAt: Date.now() });
    return launchPicker().finally(() => saveDraft(REQUEST_DRAFT_KEY, null));
  };
}
