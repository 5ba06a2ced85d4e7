import { useCallback, useEffect, useEffectEvent, useState } from "react";

import { isPhotoUrl } from "@/contract/photos";
import { useConnection } from "@/providers/ConnectionProvider";
import { useDevice } from "@/providers/DeviceContext";
import { getFailureMessage } from "@/services/api/failure";
import { uploadPickedPhoto } from "@/services/photos/photoUpload";

import { useAccount } from "@/hooks/account/useAccount";
import { useWhenReachable } from "@/hooks/api/useWhenReachable";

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
      const url = await uploadPickedPhoto(api, photoPicker, photo, {
        signal: sending.signal,
        onUploadProgress: (sent) => setProgress({ [photo]: sent.progress }),
      });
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
