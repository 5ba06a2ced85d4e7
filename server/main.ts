import closeWithGrace from "close-with-grace";
import { Registry } from "prom-client";

import { buildServer } from "./build";
import { readContactsFile } from "./features/config/contactsFile";
import { createFrankfurterClient } from "./features/feeds/frankfurter";
import { createOpenMeteoClient } from "./features/feeds/openMeteo";
import { measurePushes } from "./features/metrics/collectors";
import { serveMetrics } from "./features/metrics/server";
import { systemClock } from "./infrastructure/clock";
import { openPool } from "./infrastructure/database/connection";
import { isDatabaseUnavailable } from "./infrastructure/database/errors";
import { migrateDatabase } from "./infrastructure/database/migrate";
import { exitWithCause } from "./infrastructure/exit";
import { openDirectoryStore } from "./infrastructure/fileStore/directory";
import { createS3Store } from "./infrastructure/fileStore/s3";
import type { FileStore } from "./infrastructure/fileStore/store";
import { createSmtpMailer } from "./infrastructure/mail/mailer";
import { createGorushSender } from "./infrastructure/pushRelay/gorush";
import { readSettings, s3Settings, serverSettings } from "./settings";

/** A lock wait ends before the 9-second response timeout. Jobs need the longer statement timeout. */
const QUERY_TIMEOUTS = { lockMs: 8000, statementMs: 25_000, responseMs: 30_000 };
/** Node's default of 511 overflows in a burst of connections, and a dropped one retries after 1 s. */
const LISTEN_BACKLOG = 4096;

async function openPhotoStore(directory: string, bucketUrl?: string): Promise<FileStore> {
  if (!bucketUrl) return openDirectoryStore(directory);
  const settings = readSettings(s3Settings);
  return createS3Store({
    endpoint: bucketUrl,
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
  });
}

async function startServer(): Promise<void> {
  const settings = readSettings(serverSettings);
  const { EMERGENCY_CONTACTS_FILE: contactsPath, RATE_URL, WEATHER_URL } = settings;
  const contactOverrides = contactsPath ? await readContactsFile(contactsPath) : [];
  const photoStore = await openPhotoStore(settings.PHOTO_DIR, settings.S3_BUCKET_URL);
  const migrationPool = openPool(settings.DATABASE_URL);
  await migrateDatabase(migrationPool);
  await migrationPool.end();

  const pool = openPool(settings.DATABASE_URL, QUERY_TIMEOUTS);
  const metricsRegistry = new Registry();
  const context = await buildServer({
    pool,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    pushSender: settings.PUSH_RELAY_URL
      ? measurePushes(metricsRegistry, createGorushSender(settings.PUSH_RELAY_URL))
      : undefined,
    clock: systemClock,
    photoStore,
    fetchRate: RATE_URL ? createFrankfurterClient({ baseUrl: RATE_URL }) : undefined,
    fetchWeather: WEATHER_URL ? createOpenMeteoClient({ baseUrl: WEATHER_URL }) : undefined,
    contactOverrides,
    publicUrl: settings.PUBLIC_URL,
    supportEmail: settings.SUPPORT_EMAIL,
    minAppVersion: settings.MIN_APP_VERSION,
    storeUrls: { ios: settings.IOS_STORE_URL, android: settings.ANDROID_STORE_URL },
    logLevel: "info",
    trustProxy: settings.TRUST_PROXY,
  });
  const { app, jobs } = context;
  if (settings.METRICS_PORT !== undefined) {
    const address = { host: settings.METRICS_HOST, port: settings.METRICS_PORT };
    app.log.info(
      `Serving metrics at ${await serveMetrics(metricsRegistry, context, address)}/metrics`,
    );
  }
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
  await app.listen({ host: settings.HOST, port: settings.PORT, backlog: LISTEN_BACKLOG });
}

startServer().catch(exitWithCause);
