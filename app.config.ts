import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties } from "expo/config-plugins";

import { version } from "./package.json";

const APP_ID = "app.maido.osaka";
const BRAND_BLUE = "#0066DD";
const JAPANESE_FONT = "./node_modules/@expo-google-fonts/m-plus-1p";
const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_KEY?.trim();

const config: ExpoConfig = {
  name: "마이도",
  slug: "maido",
  scheme: "maido",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: BRAND_BLUE,
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: "ko", LSApplicationQueriesSchemes: ["tel"] },
  },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // Expo's template and modules declare these, and the app calls nothing that needs them.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon.png",
      backgroundColor: BRAND_BLUE,
    },
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-image-picker",
      {
        photosPermission: "글이나 장소에 올릴 사진을 고를 때 사용해요.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: "내 주변 장소를 찾고 거리를 재는 데 위치를 사용해요.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ["expo-notifications", { icon: "./assets/images/notification-icon.png", color: BRAND_BLUE }],
    ["react-native-maps", { androidGoogleMapsApiKey }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/images/adaptive-icon.png", imageWidth: 240, backgroundColor: BRAND_BLUE },
    ],
    [
      "expo-font",
      {
        // Android has no Japanese font that can be asked for by name.
        android: {
          fonts: [
            {
              fontFamily: "M PLUS 1p",
              fontDefinitions: [
                { path: `${JAPANESE_FONT}/400Regular/MPLUS1p_400Regular.ttf`, weight: 400 },
                { path: `${JAPANESE_FONT}/700Bold/MPLUS1p_700Bold.ttf`, weight: 700 },
              ],
            },
          ],
        },
      },
    ],
  ],
  experiments: { typedRoutes: true },
  extra: {
    apiUrl: process.env.API_URL,
    sentryDsn: process.env.SENTRY_DSN,
    hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey),
  },
};

/** AsyncStorage's default cap is 6 MB. 1,000 full plans take about 90 MB, twice that mid-write. */
export default withGradleProperties(config, (gradleConfig) => {
  AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    gradleConfig.modResults,
    "AsyncStorage_db_size_in_MB",
    "256",
  );
  return gradleConfig;
});
