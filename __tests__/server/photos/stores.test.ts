import { eq } from "drizzle-orm";
import path from "node:path";
import sharp from "sharp";

import { endSession } from "@/contract/account";
import { DAY_MS } from "@/contract/japanTime";
import { thumbnailUrl } from "@/contract/photos";
import { users } from "@/server/infrastructure/identity/tables";
import { photos } from "@/server/services/photos/tables";
import { submitPost } from "@/test-utils/community";
import { submitDeletion } from "@/test-utils/deletion";
import { formatErrorResponse, waitForEmptyJobQueue } from "@/test-utils/failures";
import { sendTestPhoto, uploadTestPhoto } from "@/test-utils/photos";
import { startReleaseServer } from "@/test-utils/release";
import { getResultCode, setUpTestServer } from "@/test-utils/server";
import { startMockUpstream } from "@/test-utils/upstream";

const S3_SETTINGS = {
  S3_BUCKET_URL: process.env.TEST_S3_BUCKET_URL,
  S3_ACCESS_KEY_ID: process.env.TEST_S3_ACCESS_KEY_ID,
  S3_SECRET_ACCESS_KEY: process.env.TEST_S3_SECRET_ACCESS_KEY,
};

/** Creates data on the release server's database. It runs no jobs. */
const server = setUpTestServer();
let release, member;

beforeEach(async () => {
  member = await server.newMember();
});

const downloadPhoto = (url) => release.sendRequest("GET", url, undefined, member.token);

async function uploadPhoto() {
  return (await (await sendTestPhoto(release.url, member.token)).json()).url;
}

function defineStoreTests(settings) {
  beforeAll(async () => {
    release = await startReleaseServer({ DATABASE_URL: server.databaseUrl, ...settings });
  });
  afterAll(() => release?.stop());

  test("passes the health check", async () => {
    expect((await release.sendRequest("GET", "/health")).status).toBe(200);
  });

  test.each([
    ["photo", (url) => url, 40],
    ["thumbnail", thumbnailUrl, 256],
  ])("serves an uploaded %s", async (_size, getUrl, width) => {
    const response = await downloadPhoto(getUrl(await uploadPhoto()));
    const metadata = await sharp(Buffer.from(await response.arrayBuffer())).metadata();
    expect(metadata).toMatchObject({ format: "jpeg", width });
  });

  test("deletes the files of a deleted post", async () => {
    const url = await uploadPhoto();
    const post = await submitPost(member, { photo_urls: [url] });
    await release.sendRequest("DELETE", `/posts/${post.id}`, undefined, member.token);
    await waitForEmptyJobQueue(server);

    // With its row restored, only the store can report the photo as missing.
    await server.db.insert(photos).values({
      id: path.posix.basename(url),
      uploader_id: member.id,
      draft_expires_at: new Date(Date.now() + DAY_MS),
    });
    expect((await downloadPhoto(url)).status).toBe(404);
    expect((await downloadPhoto(thumbnailUrl(url))).status).toBe(404);
  });

  test("keeps the file by which a restored account is deleted again", async () => {
    const backedUpUsers = await server.db.select().from(users).where(eq(users.id, member.id));
    await release.sendRequest("DELETE", "/me", undefined, member.token);
    await waitForEmptyJobQueue(server);

    await server.db.insert(users).values(backedUpUsers);
    await server.pool.query("select graphile_worker.add_job('add_checkpoint')");
    await waitForEmptyJobQueue(server);

    expect(await server.db.$count(users, eq(users.id, member.id))).toBe(0);
  });
}

describe("the directory store", () => {
  defineStoreTests({});
});

const describeS3 = S3_SETTINGS.S3_BUCKET_URL ? describe : describe.skip;
if (!S3_SETTINGS.S3_BUCKET_URL) console.warn("Skipping the S3 tests: TEST_S3_BUCKET_URL is unset.");

describeS3("the S3 store", () => {
  defineStoreTests(S3_SETTINGS);
});

describe("a failing S3 store", () => {
  let bucket;
  beforeAll(async () => {
    bucket = await startMockUpstream();
    bucket.setResponse(undefined, 500);
    release = await startReleaseServer({
      DATABASE_URL: server.databaseUrl,
      S3_BUCKET_URL: `${bucket.baseUrl}/photos`,
      S3_ACCESS_KEY_ID: "key",
      S3_SECRET_ACCESS_KEY: "secret",
    });
  });
  afterAll(() => Promise.all([release?.stop(), bucket?.close()]));

  test.each([
    ["an upload", () => sendTestPhoto(release.url, member.token)],
    ["a download", async () => downloadPhoto(await uploadTestPhoto(member))],
    ["/health", () => release.sendRequest("GET", "/health")],
  ])("gives 503 for %s", async (_description, sendRequest) => {
    expect(await formatErrorResponse(await sendRequest())).toBe("503 unavailable");
  });
});

describe("an unresponsive store", () => {
  beforeEach(() => {
    jest.spyOn(server.photoStore, "writeFile").mockReturnValue(new Promise(() => undefined));
  });
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ["a sign-out", () => member.call(endSession)],
    ["an account deletion", () => submitDeletion(member)],
  ])("does not fail %s", async (_description, sendRequest) => {
    expect(await getResultCode(sendRequest())).toBe("ok");
  });
});
