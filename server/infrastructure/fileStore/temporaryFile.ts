import { randomUUID } from "node:crypto";
import { type FileHandle, open, unlink } from "node:fs/promises";
import path from "node:path";

/** Runs `work` on an empty file in `directory`. It is unlinked first, so even a crash leaves no file. */
export async function withTemporaryFile<Result>(
  directory: string,
  work: (file: FileHandle) => Promise<Result>,
): Promise<Result> {
  const filePath = path.join(directory, `${randomUUID()}.upload`);
  const file = await open(filePath, "wx+", 0o600);
  try {
    await unlink(filePath);
    return await work(file);
  } finally {
    await file.close();
  }
}

/** Unlike `file.readFile`, this ignores the position that earlier writes left. */
export async function readFromStart(file: FileHandle): Promise<Buffer> {
  const { size } = await file.stat();
  const { buffer } = await file.read(Buffer.alloc(size), 0, size, 0);
  return buffer;
}
