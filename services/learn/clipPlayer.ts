/** The app's one audio player. */
export interface ClipPlayer {
  /**
   * Plays a bundled clip from its start, cutting off any other, and returns what stops it.
   * `onEnd` is called once, however the clip ends.
   */
  play(audioFile: string, rate: number, onEnd: (hasFailed: boolean) => void): () => void;
}
