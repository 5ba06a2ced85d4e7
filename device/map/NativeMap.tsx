import { type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import ClusteredMapView from "react-native-map-clustering";
import type MapView from "react-native-maps";
import { Polyline } from "react-native-maps";

import type { Box } from "@/contract/geography";
import { usePalette } from "@/hooks/ui/usePalette";
import { boxHolding } from "@/services/map/geometry";
import type { MapProps } from "@/services/map/map";
import {
  CLUSTER_RADIUS,
  clusterFocus,
  type ClusterLeaf,
  LAST_CLUSTER_ZOOM,
} from "@/services/map/mapLayout";

import { boxOf, type CoordinateEvent, coordinateOf, getPaddedRegion, pointOf } from "./coordinates";
import { type Cluster, ClusterMarker, PinMarker } from "./markers";

/** Apple's map on iOS and Google's on Android. */
export function NativeMap({
  focus,
  pins,
  clustered = false,
  partial,
  joined,
  selectedId,
  userPosition,
  onPressPin,
  onPick,
  onViewChange,
}: MapProps): ReactNode {
  const palette = usePalette();
  const map = useRef<MapView>(null);
  const [isReady, setReady] = useState(false);
  const [initialRegion] = useState(() => getPaddedRegion(focus));
  const shownFocus = useRef(focus);

  useEffect(() => {
    if (!isReady || shownFocus.current === focus) return;
    shownFocus.current = focus;
    map.current?.animateToRegion(getPaddedRegion(focus));
  }, [focus, isReady]);

  // iOS reports no region until the map has moved.
  async function readFirstView(): Promise<Box> {
    const corners = await map.current?.getMapBoundaries().catch(() => null);
    return corners ? boxHolding([corners.southWest, corners.northEast].map(pointOf), 0) : focus;
  }

  const handlePick =
    onPick && ((event: CoordinateEvent) => onPick(pointOf(event.nativeEvent.coordinate)));

  return (
    <ClusteredMapView
      // The library's types call these two a ref and markers; they are the map and GeoJSON points.
      mapRef={(view: unknown) => (map.current = view as MapView)}
      onClusterPress={(_, leaves: unknown) =>
        map.current?.animateToRegion(getPaddedRegion(clusterFocus(leaves as ClusterLeaf[])))
      }
      preserveClusterPressBehavior
      clusteringEnabled={clustered}
      radius={CLUSTER_RADIUS}
      // The library counts zoom levels in 512-point tiles.
      maxZoom={LAST_CLUSTER_ZOOM - 1}
      // Its spiral drops pins when two clusters are in view; `spreadPins` does that job.
      spiralEnabled={false}
      animationEnabled={false}
      renderCluster={(cluster: Cluster) => (
        <ClusterMarker key={cluster.id} {...cluster} partial={partial} />
      )}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      // The system draws its own dot, which follows the user. `LocateButton` replaces its button.
      showsUserLocation={userPosition !== undefined}
      showsMyLocationButton={false}
      userLocationAnnotationTitle="내 위치"
      moveOnMarkerPress={false}
      onMapReady={() => {
        setReady(true);
        if (onViewChange) void readFirstView().then(onViewChange);
      }}
      onRegionChangeComplete={(region) => onViewChange?.(boxOf(region))}
      onPress={handlePick}
      // On Android a tap on a shop's name is no tap on the map.
      onPoiClick={handlePick}
    >
      {joined && (
        <Polyline coordinates={pins.map(coordinateOf)} strokeColor={palette.tint} strokeWidth={3} />
      )}
      {pins.map((pin) => (
        <PinMarker
          // A marker that changes its look is made anew, since Android keeps a picture of it.
          key={[pin.id, pin.mark, pin.hue, pin.id === selectedId].join()}
          coordinate={coordinateOf(pin)}
          pin={pin}
          selected={pin.id === selectedId}
          onPress={onPressPin && (() => onPressPin(pin.id))}
          onDragEnd={handlePick}
        />
      ))}
    </ClusteredMapView>
  );
}
