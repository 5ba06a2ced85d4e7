import fastify from "fastify";

const MAX_NOTIFICATIONS = 100;

/** A loopback server with the request limit and response format of Gorush in sync mode. */
export async function startMockGorush() {
  const app = fastify({ forceCloseConnections: true });
  const relay = {
    url: "",
    mode: "up" as "up" | "down" | "unresponsive",
    /** Gorush's numbers of the platforms that it skips without an error. */
    disabledPlatforms: [] as number[],
    /** The APNs or FCM error to report for a token. */
    errorsByToken: new Map<string, string>(),
    /** Every accepted notification, including the failed ones. */
    notifications: [],
    close: () => app.close(),
  };

  app.post<{ Body: { notifications } }>("/api/push", ({ body: { notifications } }, reply) => {
    if (relay.mode === "unresponsive") return reply;
    if (relay.mode === "down") return reply.status(503).send();
    if (notifications.length === 0 || notifications.length > MAX_NOTIFICATIONS) {
      return reply.status(400).send({ code: 400, message: "Invalid number of notifications" });
    }
    const accepted = notifications.filter(
      ({ platform }) => !relay.disabledPlatforms.includes(platform),
    );
    relay.notifications.push(...accepted);
    const logs = accepted
      .filter(({ tokens }) => relay.errorsByToken.has(tokens[0]))
      .map(({ notif_id, platform, tokens, message }) => ({
        notif_id,
        type: "failed-push",
        platform: platform === 1 ? "ios" : "android",
        token: "********",
        message,
        error: relay.errorsByToken.get(tokens[0]),
      }));
    return reply.send({ success: "ok", counts: accepted.length, logs });
  });

  relay.url = await app.listen({ host: "127.0.0.1", port: 0 });
  return relay;
}
