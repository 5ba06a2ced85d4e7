import { screen, within } from "@testing-library/react-native";
import { Marker } from "react-native-maps";

/** Returns the native marker whose inner view has the accessibility label `label`. */
export function getMarker(label: string) {
  return screen
    .UNSAFE_getAllByType(Marker)
    .find((marker) => within(marker).queryByLabelText(label));
}
