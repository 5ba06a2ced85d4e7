import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

import type { Clip } from "@/content/learning/types";
import { useDevice } from "@/providers/DeviceContext";
import { showToast } from "@/stores/ui/toast";

import { PLAYBACK_FAILURE_MESSAGE } from "./usePlayback";

const CLIP_GAP_MS = 1500;

interface Playlist {
  index: number;
  isPlaying: boolean;
  playFrom(index: number): void;
  pause(): void;
}

/** Plays `clips` in order while the screen has focus, then rewinds. A failed clip pauses it. */
export function usePlaylist(clips: readonly Clip[]): Playlist {
  const { clipPlayer } = useDevice();
  const [{ index, isPlaying }, setPosition] = useState({ index: 0, isPlaying: true });
  const audioFile = clips[index]?.audio_file;
  const hasNextClip = index + 1 < clips.length;

  useFocusEffect(
    useCallback(() => {
      if (!isPlaying || !audioFile) return undefined;
      let gapTimer: ReturnType<typeof setTimeout> | undefined;
      const stopClip = clipPlayer.play(audioFile, 1, (hasFailed) => {
        if (hasFailed) {
          showToast(PLAYBACK_FAILURE_MESSAGE);
          setPosition({ index, isPlaying: false });
          return;
        }
        const nextPosition = { index: hasNextClip ? index + 1 : 0, isPlaying: hasNextClip };
        gapTimer = setTimeout(() => setPosition(nextPosition), CLIP_GAP_MS);
      });
      return () => {
        // `stopClip` calls the callback above, which starts `gapTimer`.
        stopClip();
        clearTimeout(gapTimer);
      };
    }, [clipPlayer, audioFile, index, isPlaying, hasNextClip]),
  );

  return {
    index,
    isPlaying,
    playFrom: (startIndex) => setPosition({ index: startIndex, isPlaying: true }),
    pause: () => setPosition({ index, isPlaying: false }),
  };
}
