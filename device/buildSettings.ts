import Constants from "expo-constants";
import { z } from "zod";

const buildSettings = z.object({
  apiUrl: z.url({ protocol: /^https?$/, error: "API_URL must be an http(s) URL at build time." }),
  sentryDsn: z.string().optional(),
  hasAndroidMapsKey: z.boolean(),
});

/** What app.config.ts took from the build's environment. */
export function readBuildSettings(): z.infer<typeof buildSettings> {
  return buildSettings.parse(Constants.expoConfig?.extra);
}
