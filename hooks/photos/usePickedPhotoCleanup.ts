import { useEffect } from "react";

import { useDevice } from "@/providers/DeviceContext";
import { subscribeToDataErasure } from "@/stores/account/account";
import { useOutboxStore } from "@/stores/chat/outbox";
import { useDraftStore } from "@/stores/ui/drafts";

function isInUse(address: string): boolean {
  return JSON.stringify([useDraftStore.getState(), useOutboxStore.getState()]).includes(address);
}

/**
 * Deletes the app's copies of picked photos: at launch those that no draft or pending message holds,
 * and all of them when a member's data is erased. Mount it once, after the stores have loaded.
 */
export function usePickedPhotoCleanup(): void {
  const { photoPicker, crashReporter } = useDevice();
  useEffect(() => {
    photoPicker.deleteUnusedPhotos(isInUse).catch(crashReporter.report);
    return subscribeToDataErasure(() => {
      photoPicker.deleteUnusedPhotos(() => false).catch(crashReporter.report);
    });
  }, [photoPicker, crashReporter]);
}
