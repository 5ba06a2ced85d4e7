import AsyncStorage from "@react-native-async-storage/async-storage";

/** Android can't read back a value over 2 MB, and a UTF-16 code unit takes up to 3 bytes. */
const CHUNK_LENGTH = 500_000;
/** Stored under the key in place of chunked text: `chunks:GENERATION:CHUNK_COUNT`. */
const MANIFEST = /^chunks:(\d+):(\d+)$/;
const HIGH_SURROGATE = /[\ud800-\udbff]/;

interface ChunkedStorage {
  readText(): Promise<string | null>;
  writeText(text: string): Promise<void>;
  removeText(): Promise<void>;
}

function splitText(text: string): string[] {
  if (text.length <= CHUNK_LENGTH) return [text];
  // A lone surrogate can't be encoded as UTF-8, so a pair stays in one chunk.
  const end = HIGH_SURROGATE.test(text.charAt(CHUNK_LENGTH - 1)) ? CHUNK_LENGTH - 1 : CHUNK_LENGTH;
  return [text.slice(0, end), ...splitText(text.slice(end))];
}

/** Returns the key that `storedKey` is a chunk of, or `storedKey` itself if it is not a chunk. */
export function getBaseKey(storedKey: string): string {
  return storedKey.replace(/#.*/, "");
}

/**
 * Stores text of any length under `key` in AsyncStorage. Long text is written as a new generation
 * of chunks before the manifest points at it, so an interrupted write leaves the old text intact.
 */
export function createChunkedStorage(key: string): ChunkedStorage {
  const chunkPrefix = `${key}#`;
  /** 0 while the stored text is not chunked. */
  let generation = 0;

  function getChunkKey(chunkGeneration: number, index: number): string {
    return `${chunkPrefix}${chunkGeneration}.${index}`;
  }

  async function removeStaleChunks(): Promise<void> {
    const currentPrefix = `${chunkPrefix}${generation}.`;
    const staleKeys = (await AsyncStorage.getAllKeys()).filter(
      (storedKey) => storedKey.startsWith(chunkPrefix) && !storedKey.startsWith(currentPrefix),
    );
    if (staleKeys.length > 0) await AsyncStorage.multiRemove(staleKeys);
  }

  async function writeChunks(chunks: string[]): Promise<void> {
    for (const [index, chunk] of chunks.entries())
      await AsyncStorage.setItem(getChunkKey(generation + 1, index), chunk);
    await AsyncStorage.setItem(key, `chunks:${generation + 1}:${chunks.length}`);
    generation += 1;
    await removeStaleChunks();
  }

  async function removeAllChunks(): Promise<void> {
    generation = 0;
    await removeStaleChunks();
  }

  return {
    async readText() {
      const value = await AsyncStorage.getItem(key);
      const manifest = MANIFEST.exec(value ?? "");
      if (!manifest) return value;
      generation = Number(manifest[1]);
      const chunkCount = Number(manifest[2]);
      const chunks: string[] = [];
      for (let index = 0; index < chunkCount; index++) {
        const chunk = await AsyncStorage.getItem(getChunkKey(generation, index));
        // Truncated JSON always fails to parse, whereas JSON with a gap might not.
        if (chunk === null) break;
        chunks.push(chunk);
      }
      return chunks.join("");
    },

    async writeText(text) {
      if (text.length > CHUNK_LENGTH) return writeChunks(splitText(text));
      await AsyncStorage.setItem(key, text);
      if (generation > 0) await removeAllChunks();
    },

    async removeText() {
      await AsyncStorage.removeItem(key);
      await removeAllChunks();
    },
  };
}
