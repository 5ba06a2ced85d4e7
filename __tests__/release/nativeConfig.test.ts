import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import sharp from "sharp";

import { ICONS } from "@/constants/icons";

const BUILD_SETTINGS = {
  API_URL: "https://api.example.com",
  SENTRY_DSN: "https://key@sentry.example.com/1",
  ANDROID_MAPS_KEY: "maps-key",
};

function runExpoTool(script: string, args: string[], settings = {}) {
  const env = { PATH: process.env.PATH, EXPO_OFFLINE: "1", EXPO_NO_DOTENV: "1", ...settings };
  const scriptPath = path.join("node_modules/expo/bin", script);
  return JSON.parse(execFileSync(process.execPath, [scriptPath, ...args, "--json"], { env }));
}

/** The app config with the Info.plist and manifest that the config plugins generate from it. */
function introspectConfig(settings: Record<string, string>) {
  const { _internal, ...config } = runExpoTool("cli", ["config", "--type", "introspect"], settings);
  const { ios, android } = _internal.modResults;
  return { config, ios, android, manifest: android.manifest.manifest };
}

/** The permissions that Gradle merges in from the linked Expo modules. */
function listModulePermissions(): string[] {
  const { modules } = runExpoTool("autolinking", ["resolve", "--platform", "android"]);
  return modules
    .flatMap(({ projects }) => projects)
    .map(({ sourceDir }) => path.join(sourceDir, "src/main/AndroidManifest.xml"))
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, "utf8").matchAll(/<uses-permission[^>]*:name="(.+?)"/g),
    ])
    .map(([, name]) => name);
}

function findMapsKey(manifest): string | undefined {
  const entries = manifest.application[0]["meta-data"].map((entry) => entry.$);
  return entries.find((entry) => entry["android:name"] === "com.google.android.geo.API_KEY")?.[
    "android:value"
  ];
}

describe("with every build setting", () => {
  let config, ios, android, manifest;
  beforeAll(() => {
    ({ config, ios, android, manifest } = introspectConfig(BUILD_SETTINGS));
  });

  test("iOS declares only camera, location, motion and photo usage, each in Korean", () => {
    const entries = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith("UsageDescription"),
    );
    const koreanSentence = expect.stringMatching(/^[가-힣 ]+요\.$/);
    expect(Object.fromEntries(entries)).toEqual({
      NSCameraUsageDescription: koreanSentence,
      NSLocationWhenInUseUsageDescription: koreanSentence,
      NSMotionUsageDescription: koreanSentence,
      NSPhotoLibraryUsageDescription: koreanSentence,
    });
  });

  test("iOS has a scene manifest, which iOS 27 requires at launch", () => {
    const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1);
  });

  test("iOS includes AsyncStorage in backups", () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test("Android uses the app's backup rules, not those of expo-secure-store", () => {
    expect(manifest.application[0].$).toMatchObject({
      "android:allowBackup": "true",
      "android:fullBackupContent": "@xml/backup_rules",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
  });

  test("the font embedded on Android has a ligature for every icon", async () => {
    const [, fontOptions] = config.plugins.find(([name]) => name === "expo-font");
    const iconFont = fontOptions.android.fonts.find((font) => font.fontFamily === "Material Icons");
    const font = { font: "Material Icons 24", fontfile: iconFont.fontDefinitions[0].path };
    // The image is cropped to its ink, so `ligature` is measured between two fixed glyphs.
    async function measureWidth(ligature) {
      const image = sharp({ text: { ...font, text: `home ${ligature} home` } });
      return (await image.metadata()).width;
    }
    const expectedWidth = await measureWidth("\ue88a");
    for (const [, ligature] of Object.values(ICONS))
      expect([ligature, await measureWidth(ligature)]).toEqual([ligature, expectedWidth]);
  });

  test("iOS has no background mode", () => {
    expect(ios.infoPlist).not.toHaveProperty("UIBackgroundModes");
  });

  test("push is the only iOS entitlement", () => {
    expect(Object.keys(ios.entitlements)).toEqual(["aps-environment"]);
  });

  test("iOS may query the tel scheme, which the dialer does after a cancelled call", () => {
    expect(ios.infoPlist.LSApplicationQueriesSchemes).toEqual(["tel"]);
  });

  test("Android requests only the permissions that the app uses", () => {
    const entries = manifest["uses-permission"].map((entry) => entry.$);
    const permissions = new Set(listModulePermissions());
    for (const { "android:name": name, "tools:node": mergeRule } of entries) {
      if (mergeRule === "remove") permissions.delete(name);
      else permissions.add(name);
    }
    expect([...permissions].sort()).toEqual([
      "android.permission.ACCESS_COARSE_LOCATION",
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.CAMERA",
      "android.permission.INTERNET",
      "android.permission.MODIFY_AUDIO_SETTINGS",
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.VIBRATE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("Android's AsyncStorage limit is raised to 256 MB", () => {
    expect(android.gradleProperties).toContainEqual({
      type: "property",
      key: "AsyncStorage_db_size_in_MB",
      value: "256",
    });
  });

  test("`ANDROID_MAPS_KEY` is written to the manifest", () => {
    expect(findMapsKey(manifest)).toBe(BUILD_SETTINGS.ANDROID_MAPS_KEY);
  });

  test("the app receives the settings in `extra`", () => {
    expect(config.extra).toMatchObject({
      apiUrl: BUILD_SETTINGS.API_URL,
      sentryDsn: BUILD_SETTINGS.SENTRY_DSN,
      hasAndroidMapsKey: true,
    });
  });

  test("the icon is an opaque 1024-pixel square, as the App Store requires", async () => {
    expect(await sharp(config.icon).metadata()).toMatchObject({ width: 1024, height: 1024 });
    expect(await sharp(config.icon).stats()).toMatchObject({ isOpaque: true });
  });
});

test("without build settings there is no default API address, Sentry DSN or Maps key", () => {
  const { config, manifest } = introspectConfig({});
  expect(config.extra).toEqual({ hasAndroidMapsKey: false, router: expect.anything() });
  expect(findMapsKey(manifest)).toBeUndefined();
});
