import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Touchable } from "@/components/ui/Touchable";
import { GAP, RADIUS } from "@/constants/spacing";

import { Photo } from "./Photo";
import { Thumbnail } from "./Thumbnail";

interface PhotoStripProps {
  urls: string[];
  /** Draws thumbnails, as a list should. */
  small?: boolean;
}

/** Photos side by side. A tap opens the viewer. */
export function PhotoStrip({ urls, small }: PhotoStripProps): ReactNode {
  const router = useRouter();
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
  photo: { flex: 1, borderRadius: RADIUS.control },
});
