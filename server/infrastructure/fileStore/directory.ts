import {
  access,
  constants,
  mkdir,
  readdir,
  readFile,
  rm,
  statfs,
  writeFile,
} from "node:fs/promises";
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

function ignoreErrorCode(code: string): (error: NodeJS.ErrnoException) => undefined {
  return (error) => {
    if (error.code !== code) throw error;
  };
}

/** Creates `directory` if it does not exist. */
export async function openDirectoryStore(directory: string): Promise<FileStore> {
  await mkdir(directory, { recursive: true });
  return {
    temporaryDirectory: directory,
    async writeFile(name, bytes) {
      const filePath = path.join(directory, name);
      // Not recursive: a `directory` that has disappeared must keep failing the health check.
      if (name.includes("/")) await mkdir(path.dirname(filePath)).catch(ignoreErrorCode("EEXIST"));
      await writeFile(filePath, bytes, { flush: true });
    },
    readFile: (name) => readFile(path.join(directory, name)).catch(ignoreErrorCode("ENOENT")),
    listFiles: async (subdirectory) =>
      (await readdir(path.join(directory, subdirectory)).catch(ignoreErrorCode("ENOENT"))) ?? [],
    deleteFile: (name) => rm(path.join(directory, name), { force: true }),
    checkWritable: () => checkDirectoryWritable(directory),
  };
}
