import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { useKeepAwake } from "expo-keep-awake";
import { fireEvent, screen, waitFor } from "expo-router/testing-library";

import { createClipPlayer } from "@/device/clipPlayer";
import { getEmbeddedClip } from "@/device/embeddedClips";
import { renderApp } from "@/test-utils/renderApp";

jest.mock("expo-keep-awake");

beforeEach(() => jest.clearAllMocks());

/** Returns the mocked native player once the first question's clip has started. */
async function startListeningQuiz() {
  renderApp("/quiz?mode=listening");
  await screen.findByRole("button", { name: "다시 듣기" });
  await waitFor(() => expect(createAudioPlayer).toHaveBeenCalled());
  return createAudioPlayer.mock.results[0].value;
}

test("clips play while the phone is muted", async () => {
  await startListeningQuiz();
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});

test("playing a situation through keeps the screen on", async () => {
  renderApp("/learn/conversation/hospital");
  fireEvent.press(await screen.findByRole("button", { name: "이어 듣기" }));
  expect(useKeepAwake).toHaveBeenCalled();
});

test("each replay reloads the clip, so it plays from the start", async () => {
  const player = await startListeningQuiz();
  fireEvent.press(screen.getByRole("button", { name: "다시 듣기" }));
  fireEvent.press(screen.getByRole("button", { name: "다시 듣기" }));
  expect(player.replace).toHaveBeenCalledTimes(3);
  expect(player.play).toHaveBeenCalledTimes(3);
});

test("interrupting a clip does not call `pause`, which deactivates the iOS audio session", async () => {
  const player = await startListeningQuiz();
  fireEvent.press(screen.getByRole("button", { name: "천천히 듣기" }));
  expect(player.pause).not.toHaveBeenCalled();
});

test.each([
  { startsNextClip: false, pauseCount: 1 },
  { startsNextClip: true, pauseCount: 0 },
])("a stop with startsNextClip $startsNextClip pauses $pauseCount times", async (scenario) => {
  jest.useFakeTimers();
  const audioFile = "word_001.mp3";
  const clipPlayer = createClipPlayer(getEmbeddedClip);
  const stopClip = clipPlayer.play(audioFile, 1, jest.fn());
  await jest.advanceTimersByTimeAsync(100);

  stopClip();
  if (scenario.startsNextClip) clipPlayer.play(audioFile, 1, jest.fn());
  await jest.advanceTimersByTimeAsync(100);

  expect(createAudioPlayer.mock.results[0].value.pause).toHaveBeenCalledTimes(scenario.pauseCount);
});
