import { openSettings } from "expo-linking";

import { TOO_MANY_PHOTOS } from "@/contract/photos";
import { useAssertOutsideSheet } from "@/hooks/ui/useAssertOutsideSheet";
import { useDevice } from "@/providers/DeviceContext";
import { confirm } from "@/stores/ui/dialogs";
import { showToast } from "@/stores/ui/toast";

import { usePhotoRecovery } from "./usePhotoRecovery";

interface PhotoSources {
  pickPhotos(limit: number): Promise<void>;
  takePhoto(): Promise<void>;
}

async function offerCameraSettings(): Promise<void> {
  const isConfirmed = await confirm({
    title: "카메라를 쓸 수 없어요",
    message: "설정에서 마이도의 카메라 접근을 허용해 주세요.",
    label: "설정 열기",
  });
  if (isConfirmed) await openSettings();
}

/** Opens the photo library or the camera, and passes the photos' local addresses to `onAdd`. */
export function usePhotoSources(onAdd: (addresses: string[]) => void): PhotoSources {
  useAssertOutsideSheet("usePhotoSources");
  const { photoPicker } = useDevice();
  const launchWithRecovery = usePhotoRecovery(onAdd);
  return {
    async pickPhotos(limit) {
      try {
        const addresses = await launchWithRecovery(() => photoPicker.pick(limit));
        // Some system pickers ignore the selection limit.
        if (addresses.length > limit) showToast(TOO_MANY_PHOTOS);
        onAdd(addresses);
      } catch {
        showToast("사진을 가져오지 못했어요. 다른 사진을 골라 주세요");
      }
    },

    async takePhoto() {
      try {
        if (await photoPicker.requestCameraPermission())
          onAdd(await launchWithRecovery(photoPicker.takePhoto));
        else await offerCameraSettings();
      } catch {
        showToast("사진을 찍지 못했어요. 앨범에서 골라 주세요");
      }
    },
  };
}
