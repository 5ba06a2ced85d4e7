import { type PropsWithChildren, type ReactNode, useMemo } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Surface } from "@/components/ui/Surface";
import { useDevice } from "@/providers/DeviceContext";
import type { MapProps } from "@/services/map/map";
import { spreadPins } from "@/services/map/mapLayout";

interface MapCardProps extends MapProps, PropsWithChildren {
  /** Without one, the card fills the space that is left. */
  height?: number;
  /** Incrementing it moves the map back to `focus` after the user has panned away. */
  focusVersion?: number;
  style?: StyleProp<ViewStyle>;
}

/** The device's map in a rounded card, with `children` laid over it. */
export function MapCard({
  height,
  focusVersion,
  style,
  children,
  ...map
}: MapCardProps): ReactNode {
  const { Map } = useDevice();
  const { west, south, east, north } = map.focus;
  // The adapters move the map whenever the identity of `focus` changes.
  const focus = useMemo(
    () => ({ west, south, east, north, focusVersion }),
    [west, south, east, north, focusVersion],
  );
  const pins = useMemo(() => spreadPins(map.pins), [map.pins]);

  if (!Map) {
    return (
      <Surface style={[styles.notice, !height && styles.filling, style]}>
        <Icon name="map" size={32} ink="muted" />
        <AppText variant="label" ink="muted" centered>
          이 버전에서는 앱 안에서 지도를 볼 수 없어요.{"\n"}길찾기는 지도 앱으로 열려요.
        </AppText>
      </Surface>
    );
  }
  return (
    <Surface style={[styles.card, height ? { height } : styles.filling, style]}>
      <View style={[StyleSheet.absoluteFill, map.still && styles.still]}>
        <Map {...map} focus={focus} pins={pins} />
      </View>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: "hidden" },
  filling: { flex: 1 },
  notice: { alignItems: "center", justifyContent: "center" },
  still: { pointerEvents: "none" },
});
