import { useEffect } from "react";

import { useDevice } from "@/providers/DeviceContext";
import { subscribeToDataErasure } from "@/stores/account/account";
import { useDraftStore } from "@/stores/ui/drafts";

function isInDraft(address: string): boolean {
  return JSON.stringify(useDraftStore.getState().drafts).includes(address);
}

/**
 * Deletes the app's copies of picked photos: at launch those that no draft holds, and all of them
 * when a member's data is erased. Mount it once, after the stores have loaded.
 */
export function usePickedPhotoCleanup(): void {
  const { photoPicker, crashReporter } = useDevice();
  useEffect(() => {
    photoPicker.deleteUnusedPhotos(isInDraft).catch(crashReporter.report);
    return subscribeToDataErasure(() => {
      photoPicker.deleteUnusedPhotos(() => false).catch(crashReporter.report);
    });
  }, [photoPicker, crashReporter]);
}
