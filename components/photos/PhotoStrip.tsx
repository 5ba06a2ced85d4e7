import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { GAP, RADIUS } from "@/constants/spacing";
import { usePalette } from "@/hooks/ui/usePalette";

import { Photo } from "./Photo";
import { Thumbnail } from "./Thumbnail";

interface PhotoStripProps {
  urls: string[];
  /** Draws thumbnails, as a list should. */
  small?: boolean;
}

/** Photos side by side, numbered because most are off screen. A tap opens the viewer. */
export function PhotoStrip({ urls, small }: PhotoStripProps): ReactNode {
  const router = useRouter();
  const backgroundColor = usePalette().toast;
  if (urls.length === 0) return null;
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.photos}
    >
      {urls.map((url, index) => (
        <Touchable
          key={url}
          aria-label={`사진 ${index + 1} 크게 보기`}
          onPress={() =>
            router.navigate({ pathname: "/photos", params: { urls: urls.join(), first: url } })
          }
          style={!small && styles.large}
        >
          {small ? <Thumbnail url={url} /> : <Photo address={url} style={styles.photo} />}
          {urls.length > 1 && (
            <View aria-hidden style={[styles.counter, { backgroundColor }]}>
              <AppText variant="caption" ink="onSolid" bold maxFontSizeMultiplier={1.4}>
                {index + 1}/{urls.length}
              </AppText>
            </View>
          )}
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginVertical: GAP.xs, borderRadius: RADIUS.control },
  photos: { flexGrow: 1, gap: GAP.sm },
  // A lone photo grows to the full width.
  large: { flexGrow: 1, width: 220, height: 220 },
  counter: {
    position: "absolute",
    top: GAP.sm,
    left: GAP.sm,
    paddingHorizontal: GAP.sm,
    borderRadius: RADIUS.capsule,
  },
  photo: { flex: 1, borderRadius: RADIUS.control },
});
