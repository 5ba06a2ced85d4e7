import closeWithGrace from "close-with-grace";

import { buildServer } from "./build";
import { readContactsFile } from "./features/config/contactsFile";
import { createFrankfurterClient } from "./features/feeds/frankfurter";
import { createOpenMeteoClient } from "./features/feeds/openMeteo";
import { systemClock } from "./infrastructure/clock";
import { openPool } from "./infrastructure/database/connection";
import { isDatabaseUnavailable } from "./infrastructure/database/errors";
import { migrateDatabase } from "./infrastructure/database/migrate";
import { exitWithCause } from "./infrastructure/exit";
import { createSmtpMailer } from "./infrastructure/mail/mailer";
import { createGorushSender } from "./infrastructure/pushRelay/gorush";
import { readSettings, serverSettings } from "./settings";

/** Frees the pool of connections that stopped responding without closing, as after a failover. */
const QUERY_TIMEOUT_MS = 30_000;

async function startServer(): Promise<void> {
  const settings = readSettings(serverSettings);
  const { EMERGENCY_CONTACTS_FILE: contactsPath, RATE_URL, WEATHER_URL } = settings;
  const contactOverrides = contactsPath ? await readContactsFile(contactsPath) : [];
  const migrationPool = openPool(settings.DATABASE_URL);
  await migrateDatabase(migrationPool);
  await migrationPool.end();

  const pool = openPool(settings.DATABASE_URL, QUERY_TIMEOUT_MS);
  const { app, jobs } = await buildServer({
    pool,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    pushSender: settings.PUSH_RELAY_URL ? createGorushSender(settings.PUSH_RELAY_URL) : undefined,
    clock: systemClock,
    photoDirectory: settings.PHOTO_DIR,
    fetchRate: RATE_URL ? createFrankfurterClient({ baseUrl: RATE_URL }) : undefined,
    fetchWeather: WEATHER_URL ? createOpenMeteoClient({ baseUrl: WEATHER_URL }) : undefined,
    contactOverrides,
    supportEmail: settings.SUPPORT_EMAIL,
    minAppVersion: settings.MIN_APP_VERSION,
    storeUrls: { ios: settings.IOS_STORE_URL, android: settings.ANDROID_STORE_URL },
    logLevel: "info",
    trustProxy: settings.TRUST_PROXY,
  });
  // graphile-worker does not await the query that records a job's result, so an outage during a job
  // causes an unhandled rejection. The job runs again when its lock expires.
  process.on("unhandledRejection", (error) => {
    if (!isDatabaseUnavailable(error)) throw error;
    app.log.error({ err: error }, "background query failed");
  });
  closeWithGrace({ logger: app.log, skip: ["unhandledRejection"] }, async ({ err }) => {
    if (err) app.log.fatal({ err }, "server failed");
    await app.close();
    await pool.end();
  });
  await jobs.start();
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

startServer().catch(exitWithCause);
