import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";

import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { WasteList } from "@/components/waste/WasteList";
import { GAP } from "@/constants/spacing";
import { useSearchText } from "@/hooks/useSearchText";

export default function WasteDictionaryScreen(): ReactNode {
  const { q } = useLocalSearchParams<{ q?: string }>();
  const { field } = useSearchText(q);
  const query = useDeferredValue(field.error ? "" : field.value.trim());
  return (
    <Screen title="분리수거 사전">
      <View style={styles.search}>
        <SearchField placeholder="버릴 물건 (한국어, 일본어)" {...field} />
      </View>
      <WasteList query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GAP.lg, paddingBottom: GAP.sm },
});
