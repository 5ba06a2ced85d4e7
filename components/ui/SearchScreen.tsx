import type { ComponentProps, PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GAP } from "@/constants/spacing";

import { Screen } from "./Screen";
import { SearchField } from "./SearchField";

type SearchScreenProps = PropsWithChildren<{ title: string }> & ComponentProps<typeof SearchField>;

/** A stack screen with a search field pinned above `children`. */
export function SearchScreen({ title, children, ...field }: SearchScreenProps): ReactNode {
  return (
    <Screen title={title}>
      <View style={styles.field}>
        <SearchField {...field} />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: GAP.lg, paddingBottom: GAP.sm },
});
