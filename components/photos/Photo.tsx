import { Image, type ImageProps } from "expo-image";
import { type ReactNode, useMemo, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Icon } from "@/components/ui/Icon";
import type { IconName } from "@/constants/icons";
import { usePalette } from "@/hooks/ui/usePalette";
import { useConnection } from "@/providers/ConnectionProvider";

interface PhotoProps extends Pick<ImageProps, "onLoad"> {
  /** A path on the server, or the address of a file on the phone. */
  address?: string | null;
  /** Shows when there is no photo, or it can't be loaded. */
  icon?: IconName;
  style: StyleProp<ViewStyle>;
  onError?(): void;
}

/** A photo that fills its frame. */
export function Photo({ address, icon = "photo", style, onLoad, onError }: PhotoProps): ReactNode {
  const { api } = useConnection();
  const backgroundColor = usePalette().fill;
  // Not a flag, since a list hands this view on to other rows.
  const [failed, setFailed] = useState<PhotoProps["address"]>();
  const source = useMemo(
    () => (address?.startsWith("/") ? api.locate(address) : address),
    [api, address],
  );
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor }, style]}>
      {(!address || address === failed) && <Icon name={icon} size={28} ink="muted" />}
      {!!address && (
        <Image
          source={source}
          recyclingKey={address}
          cachePolicy="memory-disk"
          onLoad={onLoad}
          onError={() => {
            setFailed(address);
            onError?.();
          }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderCurve: "continuous",
  },
});
