import Constants from "expo-constants";

jest.mock("expo-constants", () => ({ expoConfig: {} }));

const { readBuildSettings } = jest.requireActual("@/device/buildSettings");

function readApiUrl(apiUrl) {
  Constants.expoConfig.extra = { apiUrl, hasAndroidMapsKey: false };
  return readBuildSettings().apiUrl;
}

test("the app uses the build's `API_URL`", () => {
  expect(readApiUrl("http://192.168.0.2:3000")).toBe("http://192.168.0.2:3000");
});

test.each([undefined, "", "api.example.com"])("an `API_URL` of %p throws", (apiUrl) => {
  expect(() => readApiUrl(apiUrl)).toThrow("API_URL must be an http(s) URL");
});
