import {
  type AudioPlayer,
  type AudioSource,
  createAudioPlayer,
  setAudioModeAsync,
} from "expo-audio";

import type { ClipPlayer } from "@/services/learn/clipPlayer";

/**
 * iOS deactivates the audio session 100 ms after a pause, which silences a clip that is still
 * loading. A clip that starts within this delay cancels the pause.
 */
const PAUSE_DELAY_MS = 50;

interface Playback {
  audioFile: string;
  rate: number;
  onEnd(hasFailed: boolean): void;
}

export function createClipPlayer(getClip: (audioFile: string) => AudioSource): ClipPlayer {
  let player: AudioPlayer | undefined;
  let activePlayback: Playback | undefined;
  let pauseTimer: ReturnType<typeof setTimeout> | undefined;

  /** Does nothing unless `playback` is the active one, so `onEnd` is called at most once. */
  function endPlayback(playback: Playback | undefined, hasFailed: boolean): void {
    if (!playback || playback !== activePlayback) return;
    activePlayback = undefined;
    pauseTimer = setTimeout(() => player?.pause(), PAUSE_DELAY_MS);
    playback.onEnd(hasFailed);
  }

  function createNativePlayer(): AudioPlayer {
    const nativePlayer = createAudioPlayer();
    // Load and decode errors are reported only through this event, never thrown.
    nativePlayer.addListener("playbackStatusUpdate", ({ error, didJustFinish }) => {
      if (error || didJustFinish) endPlayback(activePlayback, Boolean(error));
    });
    return nativePlayer;
  }

  async function startPlayback(playback: Playback): Promise<void> {
    // By default, iOS silences playback while the mute switch is on.
    if (!player)
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" });
    if (playback !== activePlayback) return;
    player ??= createNativePlayer();
    // Replacing the source rewinds a finished clip and retries a failed one.
    player.replace(getClip(playback.audioFile));
    player.setPlaybackRate(playback.rate, "high");
    player.play();
  }

  return {
    play(audioFile, rate, onEnd) {
      clearTimeout(pauseTimer);
      activePlayback?.onEnd(false);
      const playback = { audioFile, rate, onEnd };
      activePlayback = playback;
      startPlayback(playback).catch(() => endPlayback(playback, true));
      return () => endPlayback(playback, false);
    },
  };
}
