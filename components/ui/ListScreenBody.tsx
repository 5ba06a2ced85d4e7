import { useHeaderHeight } from "expo-router/react-navigation";
import type { PropsWithChildren, ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { HeaderInsetContext } from "@/providers/HeaderInsetContext";

import { HeaderSearchBar } from "./HeaderSearchBar";
import { ListControls } from "./ListControls";
import { SearchField, type SearchFieldProps } from "./SearchField";

/**
 * The body of `TabScreen` and `SearchScreen`. It keeps `children` first in the native hierarchy:
 * the large title and a tap on the current tab find the list by following first children.
 */
export function ListScreenBody({
  search,
  children,
}: PropsWithChildren<{ search?: SearchFieldProps }>): ReactNode {
  const headerHeight = useHeaderHeight();
  if (Platform.OS === "ios") {
    return (
      <HeaderInsetContext value={headerHeight}>
        {children}
        {search && <HeaderSearchBar {...search} />}
      </HeaderInsetContext>
    );
  }
  return (
    <View style={styles.reversedColumn}>
      <View style={styles.list}>{children}</View>
      {search && (
        <ListControls>
          <SearchField {...search} />
        </ListControls>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reversedColumn: { flex: 1, flexDirection: "column-reverse" },
  list: { flex: 1 },
});
