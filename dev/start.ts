import closeWithGrace from "close-with-grace";
import { z } from "zod";

import { exitWithCause } from "@/server/infrastructure/exit";
import { readSettings } from "@/server/settings";

import { startExpo } from "./expo";
import { loadSampleData } from "./sample/load";
import { SAMPLE_MEMBERS, SUSPENDED_MEMBER } from "./sample/members";
import { createDatabaseIfMissing, devDatabaseUrl } from "./server/database";
import { buildDevServer } from "./server/devServer";

const devSettings = z.object({
  PORT: z.coerce.number().default(3000),
  PREVIEW_PORT: z.coerce.number().default(8081),
});

async function start(): Promise<void> {
  const { PORT, PREVIEW_PORT } = readSettings(devSettings);
  const databaseUrl = devDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await loadSampleData(databaseUrl);

  const server = await buildDevServer(databaseUrl, { publicUrl: `http://127.0.0.1:${PORT}` });
  const apiUrl = await server.app.listen({ host: "127.0.0.1", port: PORT });
  await server.jobs.start();

  const preview = startExpo(["start", __dirname, "--localhost", "--port", `${PREVIEW_PORT}`], {
    EXPO_PUBLIC_API_URL: apiUrl,
  });
  const { close } = closeWithGrace({ logger: false }, async ({ err }) => {
    if (err) console.error(err);
    preview.off("exit", close).kill();
    server.app.server.closeAllConnections();
    await server.close();
  });
  preview.on("exit", close);

  const { mina, junho, moderator } = SAMPLE_MEMBERS;
  console.log(`
Maido is starting. Ctrl-C stops it.

  Preview   http://localhost:${PREVIEW_PORT}
  API       ${apiUrl}/openapi.json
  Mailbox   ${apiUrl}/dev/mailbox

Sign in with any address and read its code in the mailbox.
Sample members: ${mina.email}, ${junho.email}.
Moderator: ${moderator.email}. Suspended member: ${SUSPENDED_MEMBER.email}.
`);
}

start().catch(exitWithCause);
