import { exec } from "node:child_process";
import { randomBytes } from "node:crypto";
import { mkdir, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { withTemporaryFile } from "@/server/infrastructure/fileStore/temporaryFile";

const runCommand = promisify(exec);
let workDirectory;

beforeAll(async () => {
  workDirectory = await mkdtemp(path.join(tmpdir(), "maido-backup-"));
});
afterAll(() => rm(workDirectory, { recursive: true }));

test("the documented photo backup succeeds during uploads", async () => {
  const [command] = /^tar -czf .*/m.exec(await readFile("docs/backup.md", "utf8"));
  const PHOTO_DIR = path.join(workDirectory, "photos");
  await mkdir(PHOTO_DIR);
  await writeFile(path.join(PHOTO_DIR, "photo.jpg"), randomBytes(5_000_000));

  const backup = runCommand(command, { cwd: workDirectory, env: { ...process.env, PHOTO_DIR } });
  async function uploadUntilExit() {
    while (backup.child.exitCode === null)
      await withTemporaryFile(PHOTO_DIR, (file) => file.writeFile("upload"));
  }
  await Promise.all([backup, uploadUntilExit()]);

  const { stdout } = await runCommand("tar -tzf photos.tar.gz", { cwd: workDirectory });
  expect(stdout).toBe("./\n./photo.jpg\n");
});
