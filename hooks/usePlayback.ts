import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useRef, useState } from "react";

import { useDevice } from "@/providers/DeviceContext";
import { showToast } from "@/stores/dialogs";

const SLOW_RATE = 0.7;

interface PlaybackOptions {
  slow?: boolean;
  /** Follows the toast. */
  onFailure?(): void;
}

/** Plays a clip on the shared player. It stops when its screen is left. */
export function usePlayback(
  audioFile: string,
  { slow, onFailure }: PlaybackOptions = {},
): { isPlaying: boolean; play(): void } {
  const { clipPlayer } = useDevice();
  const [isPlaying, setIsPlaying] = useState(false);
  const stop = useRef<() => void>(undefined);

  useFocusEffect(useCallback(() => () => stop.current?.(), []));
  // A list reuses its rows for other clips.
  useEffect(() => () => stop.current?.(), [audioFile]);

  function play(): void {
    stop.current = clipPlayer.play(audioFile, slow ? SLOW_RATE : 1, (hasFailed) => {
      setIsPlaying(false);
      if (!hasFailed) return;
      showToast("소리를 재생하지 못했어요");
      onFailure?.();
    });
    setIsPlaying(true);
  }

  return { isPlaying, play };
}
