import { resolve, sep } from "node:path";
import { z } from "zod";

export const databaseSettings = z.object({
  DATABASE_URL: z
    .string("Set it to an address such as postgres://user:password@host/maido.")
    .regex(/^postgres(ql)?:\/\//, "It must start with postgres://."),
});

const port = z.coerce.number().int().min(0).max(65_535);

const upstreamUrl = z.url({
  protocol: /^https?$/,
  error: "Expected an http:// or https:// base URL.",
});

const publicUrl = upstreamUrl
  .regex(/^[^?#]+$/, "Expected a base URL without a query or fragment.")
  .transform((url) => url.replace(/\/+$/, ""));

const storeUrl = z.url({
  protocol: /^https$/,
  error: "Expected the https:// URL of a store page.",
});

const proxyRange = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(["loopback", "linklocal", "uniquelocal"]),
]);

/** Fastify would read "1" as the address 0.0.0.1, and silently trust no proxy. */
const proxyList = z
  .string()
  .refine(
    (list) => list.split(",").every((entry) => proxyRange.safeParse(entry.trim()).success),
    "Expected the proxies' addresses or CIDR ranges, such as 127.0.0.1,10.0.0.0/8.",
  );

/** The default `PHOTO_DIR` is relative, so it would otherwise store photos inside the compiled server. */
function hasDurablePhotoStore(settings: { PHOTO_DIR: string; S3_BUCKET_URL?: string }): boolean {
  return !!settings.S3_BUCKET_URL || !resolve(settings.PHOTO_DIR).startsWith(__dirname + sep);
}

const serverVariables = databaseSettings.extend({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: "Set it to an address such as smtps://user:password@host.",
  }),
  MAIL_FROM: z
    .string("Set it to the sender of sign-in mail.")
    .includes("@", "It must hold an e-mail address."),
  HOST: z.string().default("127.0.0.1"),
  PORT: port.default(3000),
  PUBLIC_URL: publicUrl.optional(),
  METRICS_HOST: z.string().default("127.0.0.1"),
  METRICS_PORT: port.optional(),
  PHOTO_DIR: z.string().default("photos"),
  S3_BUCKET_URL: upstreamUrl.optional(),
  TRUST_PROXY: proxyList.optional(),
  SUPPORT_EMAIL: z.email("It must be an e-mail address.").optional(),
  MIN_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/, "Expected a version such as 1.2.0.")
    .optional(),
  IOS_STORE_URL: storeUrl.optional(),
  ANDROID_STORE_URL: storeUrl.optional(),
  EMERGENCY_CONTACTS_FILE: z.string().optional(),
  RATE_URL: upstreamUrl.optional(),
  WEATHER_URL: upstreamUrl.optional(),
  PUSH_RELAY_URL: upstreamUrl.optional(),
});

export const serverSettings = serverVariables.refine(hasDurablePhotoStore, {
  path: ["PHOTO_DIR"],
  error: `Expected a directory outside ${__dirname}, which a build or an upgrade replaces.`,
  // Also runs when another setting is invalid, so that one start reports both.
  when: () => true,
});

/** Read when `S3_BUCKET_URL` is set. */
export const s3Settings = z.object({
  S3_REGION: z.string().default("us-east-1"),
  S3_ACCESS_KEY_ID: z.string("Required when S3_BUCKET_URL is set."),
  S3_SECRET_ACCESS_KEY: z.string("Required when S3_BUCKET_URL is set."),
});

/** Reads settings from the environment, or ends the process naming each one that is wrong. */
export function readSettings<Settings>(schema: z.ZodType<Settings>): Settings {
  const given = Object.entries(process.env).map(([name, text]) => [
    name,
    text?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  for (const { path, message } of result.error.issues) console.error(`${path.join()}: ${message}`);
  process.exit(1);
}
