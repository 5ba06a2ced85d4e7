import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";

import type { ClipPlayer } from "@/services/clipPlayer";

const CLIPS: Record<string, number> = {};

interface Turn {
  audioFile: string;
  rate: number;
  onEnd(hasFailed: boolean): void;
}

export function createClipPlayer(): ClipPlayer {
  let player: AudioPlayer | undefined;
  let current: Turn | undefined;

  function end(turn: Turn | undefined, hasFailed: boolean): void {
    if (!turn || turn !== current) return;
    current = undefined;
    player?.pause();
    turn.onEnd(hasFailed);
  }

  function openPlayer(): AudioPlayer {
    const opened = createAudioPlayer();
    // A clip that can't be loaded or decoded throws nothing: only this event tells of it.
    opened.addListener("playbackStatusUpdate", ({ error, didJustFinish }) => {
      if (error || didJustFinish) end(current, Boolean(error));
    });
    return opened;
  }

  async function start(turn: Turn): Promise<void> {
    // iOS obeys the mute switch unless told otherwise.
    if (!player)
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" });
    if (turn !== current) return;
    const clip = CLIPS[turn.audioFile];
    if (clip === undefined) throw new Error(`${turn.audioFile} is not bundled.`);
    player ??= openPlayer();
    // Loading it anew rewinds a finished clip, and gives a failed one another try.
    player.replace(clip);
    player.setPlaybackRate(turn.rate, "high");
    player.play();
  }

  return {
    play(audioFile, rate, onEnd) {
      end(current, false);
      const turn = { audioFile, rate, onEnd };
      current = turn;
      start(turn).catch(() => end(turn, true));
      return () => end(turn, false);
    },
  };
}
