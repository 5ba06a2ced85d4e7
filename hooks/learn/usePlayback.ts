import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useEffectEvent, useRef, useState } from "react";

import { useDevice } from "@/providers/DeviceContext";
import { showToast } from "@/stores/ui/toast";

const SLOW_RATE = 0.7;
export const PLAYBACK_FAILURE_MESSAGE = "소리를 재생하지 못했어요";

export interface PlaybackOptions {
  slow?: boolean;
  /** Plays once on mount. */
  autoPlay?: boolean;
  /** Called after the failure toast is shown. */
  onFailure?(): void;
}

/** Plays `audioFile` on the shared player, and stops it when the screen loses focus. */
export function usePlayback(
  audioFile: string,
  { slow, autoPlay = false, onFailure }: PlaybackOptions = {},
): { isPlaying: boolean; play(): void } {
  const { clipPlayer } = useDevice();
  const [isPlaying, setIsPlaying] = useState(autoPlay);
  const stopClip = useRef<() => void>(undefined);

  function startClip(): void {
    stopClip.current = clipPlayer.play(audioFile, slow ? SLOW_RATE : 1, (hasFailed) => {
      setIsPlaying(false);
      if (!hasFailed) return;
      showToast(PLAYBACK_FAILURE_MESSAGE);
      onFailure?.();
    });
  }

  const startAutoPlay = useEffectEvent(startClip);
  useEffect(() => {
    if (autoPlay) startAutoPlay();
  }, [autoPlay]);

  useFocusEffect(useCallback(() => () => stopClip.current?.(), []));
  // FlashList recycles a row with a different `audioFile`.
  useEffect(() => () => stopClip.current?.(), [audioFile]);

  return {
    isPlaying,
    play() {
      startClip();
      setIsPlaying(true);
    },
  };
}
