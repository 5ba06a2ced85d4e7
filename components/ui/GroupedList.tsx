import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, use, useEffect, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { GAP, RADIUS } from "@/constants/spacing";
import { usePagePadding } from "@/hooks/ui/usePagePadding";
import { usePageScrollProps } from "@/hooks/ui/usePageScrollProps";
import { usePalette } from "@/hooks/ui/usePalette";
import { HeaderInsetContext } from "@/providers/HeaderInsetContext";

import { Hairline } from "./Hairline";

/** FlashList would otherwise hold the old first row in place, and hide new rows above it. */
const NO_SCROLL_ANCHORING = { disabled: true };

export interface GroupedListProps<Item> extends Pick<
  FlashListProps<Item>,
  "drawDistance" | "onEndReached" | "onRefresh" | "refreshing"
> {
  items: readonly Item[];
  renderRow(item: Item, index: number): ReactNode;
  /** Scrolls with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  extraBottom?: number;
  /** Each row draws a card of its own. */
  separate?: boolean;
  /** The list scrolls to the top whenever this value changes, e.g. for a new search. */
  scrollResetKey?: string;
  /** The list scrolls to the item with this `id` once `items` contains it. */
  scrollToId?: string;
}

/** A list of any length, drawn as one rounded card. */
export function GroupedList<Item extends { id: string | number }>({
  items,
  renderRow,
  header,
  footer,
  empty,
  extraBottom,
  separate,
  scrollResetKey,
  scrollToId,
  ...props
}: GroupedListProps<Item>): ReactNode {
  const backgroundColor = usePalette().card;
  const listRef = useRef<FlashListRef<Item>>(null);
  const headerInset = use(HeaderInsetContext);
  const lastResetKey = useRef(scrollResetKey);
  useEffect(() => {
    if (scrollResetKey === lastResetKey.current) return;
    lastResetKey.current = scrollResetKey;
    listRef.current?.scrollToOffset({ offset: -headerInset, animated: false });
  }, [scrollResetKey, headerInset]);

  const scrolledToId = useRef<string>(undefined);
  useEffect(() => {
    if (!scrollToId) scrolledToId.current = undefined;
    if (scrollToId === scrolledToId.current) return;
    const index = items.findIndex(({ id }) => id === scrollToId);
    if (index < 0) return;
    scrolledToId.current = scrollToId;
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  }, [items, scrollToId]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => String(item.id)}
      renderItem={({ item, index }) =>
        separate ? (
          <View style={index > 0 && styles.separateRow}>{renderRow(item, index)}</View>
        ) : (
          <View
            style={[
              styles.row,
              { backgroundColor },
              index === 0 && styles.first,
              index === items.length - 1 && styles.last,
            ]}
          >
            {index > 0 && <Hairline inset />}
            {renderRow(item, index)}
          </View>
        )
      }
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      ListEmptyComponent={<>{empty}</>}
      contentContainerStyle={usePagePadding(extraBottom)}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      onEndReachedThreshold={1}
      {...usePageScrollProps()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { overflow: "hidden" },
  separateRow: { paddingTop: GAP.md },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  header: { gap: GAP.md, paddingBottom: GAP.md },
  footer: { gap: GAP.md, paddingTop: GAP.md },
});
