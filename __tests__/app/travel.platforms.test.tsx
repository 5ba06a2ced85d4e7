import { act, screen } from "expo-router/testing-library";
import MapView from "react-native-maps";

import { NativeMap } from "@/device/map/NativeMap";
import { getMarker } from "@/test-utils/mapMarkers";
import { renderApp } from "@/test-utils/renderApp";

test("the itinerary list renders six cards", async () => {
  renderApp("/itineraries");
  expect(await screen.findAllByText(/\d곳 · 약/)).toHaveLength(6);
});

test("an itinerary's stop is a native marker at its coordinates", async () => {
  // The mocked build settings have no Android Maps key, so the default device has no map there.
  renderApp("/itineraries/bay", { Map: NativeMap });
  await screen.findByText("가이유칸");
  // MapView renders its markers only after the native view's onMapReady event.
  const nativeView = screen.UNSAFE_getByType(MapView).find((node) => typeof node.type === "string");
  await act(async () => nativeView.props.onMapReady());

  const marker = getMarker("3. 가이유칸");
  expect(marker.props.coordinate).toEqual({ latitude: 34.65447, longitude: 135.42889 });
});
