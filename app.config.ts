import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties } from "expo/config-plugins";

import { version } from "./package.json";

const APP_ID = "app.maido.osaka";
const BRAND_BLUE = "#0066DD";
const JAPANESE_FONT = "./node_modules/@expo-google-fonts/m-plus-1p";
const ICON_FONT =
  "./node_modules/@expo-google-fonts/material-icons/400Regular/MaterialIcons_400Regular.ttf";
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
    infoPlist: {
      CFBundleDevelopmentRegion: "ko",
      LSApplicationQueriesSchemes: ["tel"],
      // A guest's plans and study records exist only in AsyncStorage.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // Expo's template and modules declare these, and the app calls nothing that needs them.
    // WRITE_EXTERNAL_STORAGE stays: the camera requires it on Android 9 and earlier.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon.png",
      backgroundColor: BRAND_BLUE,
    },
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    // An Xcode 27 build without a scene manifest terminates at launch on iOS 27.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-image-picker",
      {
        photosPermission: "글이나 장소에 올릴 사진을 고를 때 사용해요.",
        cameraPermission: "글이나 장소에 올릴 사진을 찍을 때 사용해요.",
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: "내 주변 장소를 찾고 거리를 재는 데 위치를 사용해요.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never shown. The module links Core Motion, so App Store Connect requires it (ITMS-90683).
        motionUsagePermission:
          "현재 위치를 찾는 기능에 포함된 권한이며 동작 정보는 수집하지 않아요.",
      },
    ],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // Native resources, since `require` would add a module for each clip to the JavaScript bundle.
    ["expo-asset", { assets: ["./assets/audio"] }],
    ["expo-notifications", { icon: "./assets/images/notification-icon.png", color: BRAND_BLUE }],
    ["react-native-maps", { androidGoogleMapsApiKey }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    "./plugins/withAndroidBackup",
    [
      "expo-splash-screen",
      { image: "./assets/images/adaptive-icon.png", imageWidth: 240, backgroundColor: BRAND_BLUE },
    ],
    [
      "expo-font",
      {
        android: {
          fonts: [
            { fontFamily: "Material Icons", fontDefinitions: [{ path: ICON_FONT, weight: 400 }] },
            // Android has no Japanese font that can be asked for by name.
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
