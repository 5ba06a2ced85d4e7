import { pressAlertButton } from "@/test-utils/nativeControls";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { FlashList } from "@shopify/flash-list";
import axios from "axios";
import { Directory, File, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import * as Location from "expo-location";
import * as Notifications from "expo-notifications";
import { act, fireEvent, render, screen, within } from "expo-router/testing-library";
import { getItemAsync } from "expo-secure-store";
import { AppState, Platform, Share, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { MINUTE_MS } from "@/contract/japanTime";
import { checkRevision } from "@/contract/sync";
import { getEmbeddedClip } from "@/device/embeddedClips";
import { photoPicker } from "@/device/photoPicker";
import { AppearanceProvider } from "@/providers/AppearanceProvider";
import { useAccountStore } from "@/stores/account/account";
import { createPlan } from "@/stores/planner/planner";
import { loadStores } from "@/stores/registry";
import { saveDraft } from "@/stores/ui/drafts";
import { useCollectionDayStore } from "@/stores/waste/collectionDays";
import { pressButton } from "@/test-utils/interactions";
import { renderApp } from "@/test-utils/renderApp";

jest.mock("expo-crypto", () => jest.requireActual("@/test-utils/nodeCrypto"));
jest.mock("expo-image-picker");
jest.mock("expo-location");
jest.mock("expo-secure-store");
// expo-router's testing library mocks Reanimated, and the mock lacks what the sortable list uses.
jest.dontMock("react-native-reanimated");

const ACCOUNT = {
  id: "mina",
  email: "mina@example.com",
  nickname: "미나",
  nickname_chosen: true,
  role: "member",
  profile_type: null,
  suspended_at: null,
  created_at: "2027-01-01T00:00:00.000Z",
};
const MONDAY = 1;
const NAMBA = { lat: 34.666, lng: 135.5 };
const UMEDA = { lat: 34.702, lng: 135.496 };
const offlineAdapter = axios.defaults.adapter;
const sendRequest = jest.spyOn(axios.defaults, "adapter");

// Reanimated warns that the plan's scroll view has no native view.
beforeAll(() => jest.spyOn(console, "warn").mockImplementation());

beforeEach(async () => {
  jest.clearAllMocks();
  sendRequest.mockImplementation(offlineAdapter);
  getItemAsync.mockResolvedValue(null);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: "undetermined" });
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  await AsyncStorage.clear();
  await loadStores(jest.fn());
});

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function launchApp(url) {
  renderApp(url);
  // The first step loads the stores, and the second settles the mounted screen's queries.
  await advanceTime(1000);
  await advanceTime(1000);
}

async function returnToForeground() {
  for (const state of ["background", "active"]) {
    const subscriptions = AppState.addEventListener.mock.calls.filter(
      ([type]) => type === "change",
    );
    await act(async () => subscriptions.forEach(([, listener]) => listener(state)));
  }
}

describe("waste collection", () => {
  beforeEach(() => {
    const permission = { granted: false, canAskAgain: true };
    Notifications.getPermissionsAsync.mockImplementation(async () => permission);
    Notifications.requestPermissionsAsync.mockImplementation(async () =>
      Object.assign(permission, { granted: true }),
    );
  });

  async function turnOnReminder() {
    await launchApp("/waste/days");
    fireEvent(screen.getByLabelText("전날 저녁에 알림 받기"), "valueChange", true);
    await advanceTime(1000);
  }

  test("the switch schedules 32 triggers, each at 20:00 Japan time", async () => {
    useCollectionDayStore.setState({ weekdaysByStream: { plastic: [MONDAY] } });
    await turnOnReminder();
    const triggerDates = Notifications.scheduleNotificationAsync.mock.calls.map(([{ trigger }]) =>
      trigger.date.toISOString(),
    );
    expect(triggerDates).toEqual(Array(32).fill(expect.stringContaining("T11:00:00.000Z")));
  });

  test("the switch stays off while no weekday is set", async () => {
    await turnOnReminder();
    expect(screen.getByText("수거 요일을 먼저 골라 주세요")).toBeOnTheScreen();
    expect(useCollectionDayStore.getState().isReminderOn).toBe(false);
  });

  test("a reminder that launches the app opens its screen", async () => {
    const request = { identifier: "1", content: { data: { reminderPath: "/waste/bulky" } } };
    Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
    await launchApp("/");
    expect(screen).toHavePathname("/waste/bulky");
  });

  test("Home stops offering today's waste at 08:30", async () => {
    useCollectionDayStore.setState({ weekdaysByStream: { plastic: [MONDAY] } });
    await launchApp("/");
    jest.setSystemTime(new Date("2027-01-11T08:29:30+09:00"));
    await returnToForeground();
    expect(screen.getByText("오늘 내는 쓰레기")).toBeOnTheScreen();
    await advanceTime(MINUTE_MS);
    expect(screen.queryByText("오늘 내는 쓰레기")).not.toBeOnTheScreen();
  });
});

describe("location", () => {
  function mockPosition({ lat, lng }) {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: "granted", granted: true });
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: lat, longitude: lng },
    });
  }

  test.each([
    ["/", 0],
    ["/places", 1],
  ])("opening %s shows %d permission prompts", async (url, promptCount) => {
    await launchApp(url);
    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(promptCount);
  });

  test("a distance is measured from the new position after the phone has moved", async () => {
    const hospital = {
      ...UMEDA,
      id: "1",
      name: "솔잎 치과",
      category: "hospital",
      address: "大阪市北区梅田1-1",
      status: "verified",
      photo_urls: [],
    };
    const response = { status: 200, data: { items: [hospital], next_cursor: null } };
    sendRequest.mockImplementation(async (config) =>
      config.url === "/places" ? response : offlineAdapter(config),
    );
    const findHospitalRow = () => screen.findByRole("button", { name: /솔잎 치과/ });
    mockPosition(NAMBA);
    await launchApp("/help/hospitals");
    expect(within(await findHospitalRow()).getByText("4km")).toBeOnTheScreen();
    mockPosition(UMEDA);
    await returnToForeground();
    await advanceTime(1000);
    expect(within(await findHospitalRow()).getByText("10m")).toBeOnTheScreen();
  });
});

describe("photos", () => {
  function mockPickerResult(launchPicker) {
    const cachedFile = new File(Paths.cache, "picked.jpg");
    cachedFile.write("jpeg bytes");
    launchPicker.mockResolvedValue({ assets: [{ uri: cachedFile.uri }] });
    return cachedFile;
  }

  test("a picked photo is readable after the picker's cache is purged", async () => {
    const cachedFile = mockPickerResult(ImagePicker.launchImageLibraryAsync);
    const [address] = await photoPicker.pick(1);
    cachedFile.delete();
    expect(await new File(photoPicker.resolveUri(address)).text()).toBe("jpeg bytes");
  });

  test("a launch keeps only the picked photos that a draft holds", async () => {
    mockPickerResult(ImagePicker.launchImageLibraryAsync);
    const [draftAddress] = await photoPicker.pick(1);
    await photoPicker.pick(1);
    saveDraft("post", { photo_urls: [draftAddress] });
    await launchApp("/");
    const files = new Directory(Paths.document, "picked-photos").list();
    expect(files.map(({ uri }) => uri)).toEqual([photoPicker.resolveUri(draftAddress)]);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])("the camera tile with `granted` %s adds %d photos", async (granted, photoCount) => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });
    mockPickerResult(ImagePicker.launchCameraAsync);
    await launchApp("/compose");
    fireEvent.press(screen.getByLabelText("사진 촬영"));
    await advanceTime(1000);
    expect(screen.queryAllByLabelText("사진 1 지우기").length).toBe(photoCount);
  });

  test("the compose form of any board offers the shot of a killed one", async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => undefined));
    await launchApp("/compose");
    fireEvent.press(screen.getByLabelText("사진 촬영"));
    await advanceTime(1000);
    screen.unmount();
    mockPickerResult(ImagePicker.getPendingResultAsync);

    await launchApp("/compose?board=trade");
    expect(screen.queryAllByLabelText("사진 1 지우기").length).toBe(0);
    await pressAlertButton("올리기");
    expect(screen.queryAllByLabelText("사진 1 지우기").length).toBe(1);
  });

  test("the compose form leaves the shot of a killed chat pending", async () => {
    saveDraft("photoRequest", { screenId: '["chat/[id]","1"]', launchedAt: 0 });
    await launchApp("/compose");
    expect(screen.getByLabelText("사진 촬영")).toBeOnTheScreen();
    expect(ImagePicker.getPendingResultAsync).not.toHaveBeenCalled();
  });

  test("without a pending result, only the file that the camera wrote is recovered", async () => {
    const directory = new Directory(Paths.cache, "ImagePicker");
    directory.create();
    new File(directory, "earlier.jpg").write("earlier shot");
    const shot = new File(directory, "shot.jpg");
    shot.write("new shot");
    new File(directory, "cancelled.jpg").create();
    ImagePicker.getPendingResultAsync.mockResolvedValue(null);
    const addresses = await photoPicker.recoverPhotos(shot.lastModified);
    const files = addresses.map((address) => new File(photoPicker.resolveUri(address)));
    expect(files.map((file) => file.textSync())).toEqual(["new shot"]);
  });
});

test("sharing a plan as text opens the share sheet with its stops", async () => {
  const planId = createPlan({ title: "나들이", date: "2027-01-09" }, [{ name: "우메다" }]);
  await launchApp(`/plan/${planId}`);
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await pressButton("일정 공유");
  await pressButton(/글로 보내기/);
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining("우메다") });
});

test("returning to the foreground starts a sync", async () => {
  getItemAsync.mockImplementation(async (key) => (key === "maido.token.active" ? "token" : null));
  useAccountStore.setState({ account: ACCOUNT, dataOwnerId: ACCOUNT.id });
  await launchApp("/waste/bulky");
  sendRequest.mockClear();
  await returnToForeground();
  expect(sendRequest.mock.calls.map(([{ url }]) => url)).toContain(checkRevision.url);
});

test.each([
  { selectable: false, expected: Platform.OS === "android" ? "난\u2060바" : "난바" },
  { selectable: true, expected: "난바" },
])("nested text with `selectable` $selectable has word joiners only where needed", (scenario) => {
  const insertWordJoiners = jest
    .spyOn(jest.requireMock("@/services/ui/wordJoiners"), "insertWordJoiners")
    .mockImplementation(jest.requireActual("@/services/ui/wordJoiners").insertWordJoiners);
  render(
    <AppText selectable={scenario.selectable}>
      <AppText>난바</AppText>
    </AppText>,
    { wrapper: AppearanceProvider },
  );
  insertWordJoiners.mockRestore();
  expect(screen.getByText(scenario.expected)).toBeOnTheScreen();
});

test("the patched FlashList ignores a layout event from a row that was removed", () => {
  const renderItem = ({ item }) => <View testID={item} />;
  render(<FlashList data={["first", "second"]} renderItem={renderItem} />);
  const [secondRow] = screen.UNSAFE_root.findAll(
    ({ props }) => props.index === 1 && props.onLayout,
  );
  const { onLayout } = secondRow.props;
  screen.rerender(<FlashList data={["first"]} renderItem={renderItem} />);
  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 44 } } })).not.toThrow();
});

test("a clip is a file in the iOS bundle, and a raw resource without extension on Android", () => {
  const uri = Platform.select({ ios: `${Paths.bundle.uri}word_001.mp3`, android: "word_001" });
  expect(getEmbeddedClip("word_001.mp3")).toEqual({ uri });
});
