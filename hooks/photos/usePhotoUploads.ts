import { useCallback, useEffect, useEffectEvent, useState } from "react";

import { isPhotoUrl, PHOTO_FIELD, uploadPhoto } from "@/contract/photos";
import { useConnection } from "@/providers/ConnectionProvider";
import { useDevice } from "@/providers/DeviceContext";
import { ApiFailure, getFailureMessage } from "@/services/api/failure";

import { useAccount } from "@/hooks/account/useAccount";
import { useWhenReachable } from "@/hooks/api/useWhenReachable";

const UPLOAD_TIMEOUT_MS = 90_000;

interface PhotoUploads {
  /** How much of a photo has been sent, from 0 to 1. */
  progressOf(photo: string): number;
  /** Why each failed photo failed. */
  failures: Partial<Record<string, string>>;
  retry(): void;
}

/**
 * Uploads those of `photos` that are still on the phone, once someone is signed in. They go one at
 * a time, so that only one is ever decoded in memory. Failed uploads are retried when the network
 * returns and when the app enters the foreground.
 */
export function usePhotoUploads(
  photos: string[],
  onUploaded: (photo: string, url: string) => void,
): PhotoUploads {
  const { api } = useConnection();
  const { photoPicker } = useDevice();
  const isSignedIn = !!useAccount();
  const [failures, setFailures] = useState<PhotoUploads["failures"]>({});
  const [progress, setProgress] = useState<Partial<Record<string, number>>>({});
  const next = isSignedIn && photos.find((photo) => !isPhotoUrl(photo) && !failures[photo]);
  const finish = useEffectEvent(onUploaded);
  const retry = useCallback(() => setFailures({}), []);
  useWhenReachable(retry);

  useEffect(() => {
    if (!next) return;
    const sending = new AbortController();

    async function upload(photo: string): Promise<void> {
      const file = await photoPicker.shrink(photo).catch(() => {
        throw new ApiFailure("unreadable_photo");
      });
      const data = new FormData();
      data.append(PHOTO_FIELD, file as Blob);
      const { url } = await api.call(
        uploadPhoto,
        {},
        {
          data,
          signal: sending.signal,
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: (sent) => setProgress({ [photo]: sent.progress }),
        },
      );
      finish(photo, url);
    }

    upload(next).catch((error: unknown) => {
      if (sending.signal.aborted) return;
      setFailures((earlier) => ({ ...earlier, [next]: getFailureMessage(error) }));
    });
    return () => sending.abort();
  }, [next, api, photoPicker]);

  return {
    progressOf: (photo) => (photo === next && progress[photo]) || 0,
    failures,
    retry,
  };
}
