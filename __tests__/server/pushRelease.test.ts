import { startMockGorush } from "@/test-utils/gorush";
import { createSubscriber, createTradePost } from "@/test-utils/notices";
import { startReleaseServer } from "@/test-utils/release";
import { setUpTestServer } from "@/test-utils/server";
import { startSmtpListener } from "@/test-utils/smtp";

const server = setUpTestServer();

test("the release server runs a job queued before its start and pushes to PUSH_RELAY_URL", async () => {
  const subscriber = await createSubscriber(server, "冷蔵庫");
  const post = await createTradePost(await server.newMember(), "冷蔵庫 팝니다");
  const [relay, smtp] = await Promise.all([startMockGorush(), startSmtpListener()]);
  const pendingNotifications = relay.waitForNotifications();
  const release = await startReleaseServer({
    DATABASE_URL: server.databaseUrl,
    SMTP_URL: smtp.url,
    PUSH_RELAY_URL: relay.url,
  });
  try {
    expect(await pendingNotifications).toMatchObject([
      { tokens: [subscriber.id], data: { body: { postId: post.id } } },
    ]);
  } finally {
    await release.stop();
    await Promise.all([relay.close(), smtp.close()]);
  }
});
