import type { AudioSource } from "expo-audio";

const requireClip = require.context("../../assets/audio", false, /\.mp3$/);

/** Has Metro serve the clips, which a phone has as native resources. */
export function getBrowserClip(audioFile: string): AudioSource {
  return requireClip(`./${audioFile}`);
}
