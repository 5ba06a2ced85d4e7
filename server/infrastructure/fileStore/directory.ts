import { access, constants, mkdir, readFile, rm, statfs, writeFile } from "node:fs/promises";
import path from "node:path";

import type { FileStore } from "./store";

/** Enough for one upload of the maximum size and its converted files. */
const MIN_FREE_BYTES = 16 * 1024 * 1024;

export async function checkDirectoryWritable(directory: string): Promise<void> {
  const [{ bavail, bsize }] = await Promise.all([
    statfs(directory),
    access(directory, constants.W_OK),
  ]);
  const freeBytes = bavail * bsize;
  if (freeBytes < MIN_FREE_BYTES) {
    throw new Error(
      `${directory} has ${freeBytes} bytes free; expected at least ${MIN_FREE_BYTES}.`,
    );
  }
}

function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== "ENOENT") throw error;
}

/** Creates `directory` if it does not exist. */
export async function openDirectoryStore(directory: string): Promise<FileStore> {
  await mkdir(directory, { recursive: true });
  return {
    temporaryDirectory: directory,
    writeFile: (name, bytes) => writeFile(path.join(directory, name), bytes, { flush: true }),
    readFile: (name) => readFile(path.join(directory, name)).catch(ignoreMissingFile),
    deleteFile: (name) => rm(path.join(directory, name), { force: true }),
    checkWritable: () => checkDirectoryWritable(directory),
  };
}
