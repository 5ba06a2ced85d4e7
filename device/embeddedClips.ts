import type { AudioSource } from "expo-audio";
import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";

/** Locates a clip that app.config.ts embeds: a raw resource on Android, a bundle file on iOS. */
export function getEmbeddedClip(audioFile: string): AudioSource {
  if (Platform.OS === "android") return { uri: audioFile.replace(".mp3", "") };
  return { uri: new File(Paths.bundle, audioFile).uri };
}
