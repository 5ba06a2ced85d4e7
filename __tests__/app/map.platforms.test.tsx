import { act, fireEvent, fireEventAsync, renderAsync, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import MapView, { Polyline } from "react-native-maps";

import { MapCard } from "@/components/map/MapCard";
import { isInBox, metresBetween } from "@/contract/geography";
import { pointOf } from "@/device/map/coordinates";
import { createPhone } from "@/device/phone";
import { AppearanceProvider } from "@/providers/AppearanceProvider";
import { DeviceContext } from "@/providers/DeviceContext";
import { boxAround, NAMBA_STATION } from "@/services/map/geometry";
import { getMarker } from "@/test-utils/mapMarkers";

const CASTLE = { lat: 34.6873, lng: 135.5259 };
const CITY = boxAround(NAMBA_STATION, 4000);
const pin = (label, point) => ({ ...point, id: label, label, mark: "restaurant", hue: "orange" });
const PINS = [
  pin("1층 식당", NAMBA_STATION),
  pin("2층 식당", NAMBA_STATION),
  pin("성 앞 식당", CASTLE),
];

const nativeMap = () => screen.UNSAFE_getByType(MapView);
const drawnAt = (label) => pointOf(getMarker(label).props.coordinate);

async function renderMap(props, hasAndroidMapsKey = true) {
  const buildSettings = jest.requireMock("@/device/buildSettings");
  const settings = { ...buildSettings.readBuildSettings(), hasAndroidMapsKey };
  jest.spyOn(buildSettings, "readBuildSettings").mockReturnValueOnce(settings);
  const device = createPhone();
  const wrapper = ({ children }) => (
    <DeviceContext value={device}>
      <AppearanceProvider>{children}</AppearanceProvider>
    </DeviceContext>
  );
  await renderAsync(<MapCard focus={CITY} pins={PINS} {...props} />, { wrapper });
}

/** Renders the map and mocks its native view, which fires `onMapReady` and completes each move. */
async function openMap(props) {
  await renderMap(props);
  const { instance } = nativeMap();
  instance.getMapBoundaries = async () =>
    instance.boundingBoxForRegion(instance.props.initialRegion);
  instance.animateToRegion = (region) => instance.props.onRegionChangeComplete(region);
  const host = nativeMap().find((node) => typeof node.type === "string");
  await act(async () => host.props.onMapReady());
}

test("pressing a cluster separates its pins, including those with equal coordinates", async () => {
  const onPressPin = jest.fn();
  await openMap({ clustered: true, onPressPin });
  expect(drawnAt("성 앞 식당")).toEqual(CASTLE);
  expect(screen.queryByLabelText("1층 식당")).toBeNull();

  const pressMarker = (name) =>
    fireEventAsync.press(screen.getByRole("button", { name }), { stopPropagation() {} });
  await pressMarker("2곳 확대해서 보기");
  expect(metresBetween(drawnAt("1층 식당"), drawnAt("2층 식당"))).toBeGreaterThan(15);
  await pressMarker("2층 식당");
  expect(onPressPin.mock.calls).toEqual([["2층 식당"]]);
});

test("a cluster of partial pins gives its count as a lower bound", async () => {
  await openMap({ clustered: true, partial: true });
  expect(screen.getByRole("button", { name: "2곳 이상 확대해서 보기" })).toHaveTextContent("2+");
});

test("`onViewChange` fires when the map is ready and when the value of `focus` changes", async () => {
  const onViewChange = jest.fn();
  await openMap({ onViewChange });
  await screen.rerenderAsync(<MapCard focus={{ ...CITY }} pins={[]} onViewChange={onViewChange} />);
  await screen.rerenderAsync(
    <MapCard focus={boxAround(CASTLE, 100)} pins={[]} onViewChange={onViewChange} />,
  );
  const visiblePoints = onViewChange.mock.calls.map(([view]) =>
    [NAMBA_STATION, CASTLE].filter((point) => isInBox(point, view)),
  );
  expect(visiblePoints).toEqual([[NAMBA_STATION, CASTLE], [CASTLE]]);
});

test("a picker gives the point that is tapped or dragged to", async () => {
  const onPick = jest.fn();
  await openMap({ onPick });
  const at = ({ lat, lng }) => ({ nativeEvent: { coordinate: { latitude: lat, longitude: lng } } });
  fireEvent.press(nativeMap(), at(CASTLE));
  fireEvent(screen.getByLabelText("성 앞 식당"), "dragEnd", at(NAMBA_STATION));
  expect(onPick.mock.calls).toEqual([[CASTLE], [NAMBA_STATION]]);
});

test("a pin has a `title` for TalkBack on Android only", async () => {
  await openMap({});
  const expectedTitle = Platform.OS === "android" ? "성 앞 식당" : undefined;
  expect(getMarker("성 앞 식당").props.title).toBe(expectedTitle);
});

test("stops are numbered and joined in their order", async () => {
  const stops = [NAMBA_STATION, CASTLE];
  await openMap({
    joined: true,
    pins: stops.map((stop, index) => ({ ...pin(`${index}`, stop), mark: index + 1 })),
  });
  expect(screen.getByText("2")).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(Polyline).props.coordinates.map(pointOf)).toEqual(stops);
});

test("without a Maps key, Android shows a notice instead of the map", async () => {
  await renderMap({}, false);
  const isAndroid = Platform.OS === "android";
  expect(screen.UNSAFE_queryAllByType(MapView).length).toBe(isAndroid ? 0 : 1);
  expect(screen.queryAllByText(/지도를 볼 수 없어요/).length).toBe(isAndroid ? 1 : 0);
});

test.each([
  [NAMBA_STATION, true],
  [undefined, false],
])("userPosition %j sets showsUserLocation to %s", async (userPosition, expected) => {
  await renderMap({ userPosition });
  expect(nativeMap().props.showsUserLocation).toBe(expected);
});
