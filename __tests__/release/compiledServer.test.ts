import { exec } from "node:child_process";
import { mkdir, mkdtemp, readdir, readFile, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import sharp from "sharp";

import { createThrowawayDatabase } from "@/dev/server/database";
import { createPhotoForm } from "@/dev/server/photoUpload";
import { createImage } from "@/test-utils/photos";
import { runEntry, startReleaseServer } from "@/test-utils/release";
import { waitUntil } from "@/test-utils/waitUntil";

const NPM_RUN = "npm run --no-update-notifier";

let parentDirectory, serverDirectory, database, server;

/** Links the manifest's dependencies from the checkout, in place of `npm install`. */
async function linkDependencies() {
  await mkdir(path.join(serverDirectory, "node_modules"));
  for (const name of Object.keys((await readManifest()).dependencies)) {
    const modulePath = path.join("node_modules", name);
    await symlink(path.resolve(modulePath), path.join(serverDirectory, modulePath));
  }
}

async function readManifest() {
  return JSON.parse(await readFile(path.join(serverDirectory, "package.json"), "utf8"));
}

function runScript(script) {
  return promisify(exec)(`${NPM_RUN} ${script}`, {
    cwd: serverDirectory,
    env: { PATH: process.env.PATH, DATABASE_URL: database.url },
  });
}

async function uploadPhoto(image, token) {
  const response = await fetch(`${server.url}/photos`, {
    method: "POST",
    headers: { authorization: `Bearer ${token}` },
    body: createPhotoForm(await image.jpeg().toBuffer()),
  });
  return (await response.json()).url;
}

function submitSale(fields, token) {
  const body = { board: "trade", title: "제목", body: "본문", price_yen: 5000, ...fields };
  return server.fetchJson("POST", "/posts", body, token);
}

beforeAll(async () => {
  parentDirectory = await mkdtemp(path.join(tmpdir(), "maido-dist-"));
  serverDirectory = path.join(parentDirectory, "server");
  const build = runEntry("scripts/buildServer.ts", {}, parentDirectory);
  if ((await build.exitCode) !== 0) throw new Error(`The build failed:\n${build.output}`);
  await linkDependencies();
  database = await createThrowawayDatabase();
  server = await startReleaseServer(
    { DATABASE_URL: database.url },
    { command: `exec ${NPM_RUN} server`, cwd: serverDirectory },
  );
});

afterAll(async () => {
  await server?.stop();
  await database?.drop();
  await rm(parentDirectory, { recursive: true });
});

describe("the compiled server, outside the checkout", () => {
  test("depends only on sharp", async () => {
    expect((await readManifest()).dependencies).toEqual({ sharp: sharp.versions.sharp });
  });

  test("signs a member in", async () => {
    const email = "mina@example.com";
    const { token } = await server.createSession(email);
    expect(await server.fetchJson("GET", "/me", undefined, token)).toMatchObject({ email });
  });

  test("serves a post with its photo", async () => {
    const { token } = await server.createSession("photographer@example.com");
    const photoUrl = await uploadPhoto(createImage(64, 48), token);
    const { id } = await submitSale({ photo_urls: [photoUrl] }, token);

    const post = await server.fetchJson("GET", `/posts/${id}`);
    const response = await server.sendRequest("GET", post.photo_urls[0]);

    const metadata = await sharp(Buffer.from(await response.arrayBuffer())).metadata();
    expect(metadata).toMatchObject({ format: "jpeg", width: 64, height: 48 });
  });

  test("delivers a keyword notice", async () => {
    const subscriber = await server.createSession("subscriber@example.com");
    const seller = await server.createSession("seller@example.com");
    const fetchInbox = () => server.fetchJson("GET", "/notices", undefined, subscriber.token);
    await server.sendRequest("POST", "/keywords", { keyword: "냉장고" }, subscriber.token);

    const post = await submitSale({ title: "냉장고 팝니다" }, seller.token);

    await waitUntil(async () => (await fetchInbox()).items.length > 0);
    expect((await fetchInbox()).items).toMatchObject([{ kind: "keyword", post_id: post.id }]);
  });

  test("renders a page template", async () => {
    const response = await server.sendRequest("GET", "/privacy");
    expect(await response.text()).toContain("개인정보 처리방침");
  });

  test("refuses to store photos in its own directory", async () => {
    await expect(runScript("server")).rejects.toThrow("PHOTO_DIR: Expected a directory outside");
  });

  test("runs the moderator command", async () => {
    const { token } = await server.createSession("staff@example.com");
    await runScript("moderator -- staff@example.com");
    expect((await server.fetchJson("GET", "/me", undefined, token)).role).toBe("moderator");
  });

  test("prints the usage of every command in server/commands/", async () => {
    for (const fileName of await readdir("server/commands")) {
      const name = path.basename(fileName, ".ts");
      await expect(runScript(name)).rejects.toThrow(`Usage: npm run ${name}`);
    }
  });
});
