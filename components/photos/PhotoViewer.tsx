import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useCallback, useRef, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { fitContainer, Gallery, type GalleryRefType } from "react-native-zoom-toolkit";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Inline } from "@/components/ui/Inline";
import { PALETTES } from "@/constants/palette";
import { GAP, RADIUS, TOUCH_TARGET } from "@/constants/spacing";
import { useGoBack } from "@/hooks/navigation/useGoBack";

import { Photo } from "./Photo";

/** A photo with a lower width-to-height ratio would be unreadable if fitted to the screen. */
const MIN_FITTED_ASPECT_RATIO = 0.4;

interface FittedPhotoProps {
  url: string;
  onMeasure(url: string, aspectRatio: number): void;
}

/** The frame takes the photo's own shape, since a zoomed photo pans as far as its frame reaches. */
function FittedPhoto({ url, onMeasure }: FittedPhotoProps): ReactNode {
  const [aspectRatio, setAspectRatio] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);
  const windowSize = useWindowDimensions();
  if (hasFailed) {
    return (
      <AppText ink="onSolid" centered style={styles.failure}>
        사진을 불러오지 못했어요. 연결을 확인하고 다시 열어 주세요.
      </AppText>
    );
  }
  return (
    <Photo
      address={url}
      onLoad={({ source: { width, height } }) => {
        setAspectRatio(width / height);
        onMeasure(url, width / height);
      }}
      onError={() => setHasFailed(true)}
      style={fitContainer(aspectRatio, windowSize)}
    />
  );
}

/** Scrolls a tall photo at full width. It covers the gallery, which takes its items' touches. */
function TallPhoto({ url, aspectRatio }: { url: string; aspectRatio: number }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const controlHeight = TOUCH_TARGET + GAP.xl;
  return (
    <ScrollView
      aria-label="긴 사진"
      indicatorStyle="white"
      maximumZoomScale={3}
      style={[StyleSheet.absoluteFill, styles.viewer]}
      contentContainerStyle={{
        paddingTop: top + controlHeight,
        paddingBottom: bottom + controlHeight,
      }}
    >
      <Photo address={url} style={{ width: "100%", aspectRatio }} />
    </ScrollView>
  );
}

/** Photos on the whole screen: swipe to page, pinch or tap twice to zoom, swipe down to leave. */
export function PhotoViewer({
  urls,
  initialIndex,
}: {
  urls: string[];
  initialIndex: number;
}): ReactNode {
  const goBack = useGoBack();
  const { top, bottom } = useSafeAreaInsets();
  const gallery = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [aspectRatios, setAspectRatios] = useState<Record<string, number>>({});
  const currentUrl = urls[index] ?? "";
  const currentAspectRatio = aspectRatios[currentUrl] ?? 1;

  const recordAspectRatio = useCallback((url: string, aspectRatio: number) => {
    setAspectRatios((previous) => ({ ...previous, [url]: aspectRatio }));
  }, []);
  const renderPhoto = useCallback(
    (url: string) => <FittedPhoto url={url} onMeasure={recordAspectRatio} />,
    [recordAspectRatio],
  );

  return (
    <View style={styles.viewer}>
      {/* The system's swipe back would take the swipe to the previous photo. */}
      <Stack.Screen options={{ title: "사진", headerShown: false, gestureEnabled: false }} />
      <StatusBar style="light" />
      <Gallery
        ref={gallery}
        data={urls}
        initialIndex={initialIndex}
        gap={GAP.lg}
        renderItem={renderPhoto}
        onIndexChange={setIndex}
        onSwipe={(direction) => direction === "down" && goBack()}
      />
      {currentAspectRatio < MIN_FITTED_ASPECT_RATIO && (
        <TallPhoto key={currentUrl} url={currentUrl} aspectRatio={currentAspectRatio} />
      )}
      <View style={[styles.close, { top: top + GAP.sm }]}>
        <IconButton icon="close" label="닫기" ink="onSolid" ground="toast" onPress={goBack} />
      </View>
      {urls.length > 1 && (
        <Inline aria-live="polite" style={[styles.pager, { bottom: bottom + GAP.lg }]}>
          <IconButton
            repeatable
            icon="left"
            label="이전 사진"
            ink="onSolid"
            disabled={index === 0}
            onPress={() => gallery.current?.setIndex(index - 1)}
          />
          <AppText variant="label" ink="onSolid" bold>
            {index + 1} / {urls.length}
          </AppText>
          <IconButton
            repeatable
            icon="forward"
            label="다음 사진"
            ink="onSolid"
            disabled={index === urls.length - 1}
            onPress={() => gallery.current?.setIndex(index + 1)}
          />
        </Inline>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: PALETTES.dark.page },
  failure: { padding: GAP.xl },
  close: { position: "absolute", left: GAP.lg },
  pager: {
    position: "absolute",
    alignSelf: "center",
    borderRadius: RADIUS.capsule,
    backgroundColor: PALETTES.dark.toast,
  },
});
