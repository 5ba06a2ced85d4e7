import { readdirSync, statSync } from "node:fs";

import { KANA_CLIPS } from "@/content/learning/kana";
import { UTTERANCES } from "@/content/learning/utterances";

const CLIP_DIRECTORY = "assets/audio";
const files = [...UTTERANCES, ...KANA_CLIPS].map(({ audio_file }) => audio_file).sort();

test("the MP3 files equal the `audio_file` values of the entries", () => {
  const actualFiles = readdirSync(CLIP_DIRECTORY).filter((name) => name.endsWith(".mp3"));
  expect(actualFiles.sort()).toEqual(files);
});

test("no clip is empty", () => {
  expect(files.filter((file) => statSync(`${CLIP_DIRECTORY}/${file}`).size < 2000)).toEqual([]);
});
