import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";

import { CLIPS } from "@/assets/audio/clips";
import type { ClipPlayer } from "@/services/learn/clipPlayer";

interface Playback {
  audioFile: string;
  rate: number;
  onEnd(hasFailed: boolean): void;
}

export function createClipPlayer(): ClipPlayer {
  let player: AudioPlayer | undefined;
  let activePlayback: Playback | undefined;

  /** Does nothing unless `playback` is the active one, so `onEnd` is called at most once. */
  function endPlayback(playback: Playback | undefined, hasFailed: boolean): void {
    if (!playback || playback !== activePlayback) return;
    activePlayback = undefined;
    player?.pause();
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
    const clip = CLIPS[playback.audioFile];
    if (clip === undefined) throw new Error(`audioFile "${playback.audioFile}" is not in CLIPS.`);
    player ??= createNativePlayer();
    // Replacing the source rewinds a finished clip and retries a failed one.
    player.replace(clip);
    player.setPlaybackRate(playback.rate, "high");
    player.play();
  }

  return {
    play(audioFile, rate, onEnd) {
      // Not paused first: iOS would deactivate the audio session 100 ms later, mid-load.
      activePlayback?.onEnd(false);
      const playback = { audioFile, rate, onEnd };
      activePlayback = playback;
      startPlayback(playback).catch(() => endPlayback(playback, true));
      return () => endPlayback(playback, false);
    },
  };
}
