import { submitSale } from "@/test-utils/community";
import { startMockGorush } from "@/test-utils/gorush";
import { createSubscriber } from "@/test-utils/notices";
import { startReleaseServer } from "@/test-utils/release";
import { setUpTestServer } from "@/test-utils/server";
import { waitUntil } from "@/test-utils/waitUntil";

const server = setUpTestServer();

test("the release server runs a job queued before its start and pushes to PUSH_RELAY_URL", async () => {
  const subscriber = await createSubscriber(server, "冷蔵庫");
  const post = await submitSale(await server.newMember(), { title: "冷蔵庫 팝니다" });
  const relay = await startMockGorush();
  const release = await startReleaseServer({
    DATABASE_URL: server.databaseUrl,
    PHOTO_DIR: server.photoDirectory,
    PUSH_RELAY_URL: relay.url,
  });
  try {
    await waitUntil(() => relay.notifications.length > 0);
    expect(relay.notifications).toMatchObject([
      { tokens: [subscriber.id], data: { body: { postId: post.id } } },
    ]);
  } finally {
    await release.stop();
    await relay.close();
  }
});
