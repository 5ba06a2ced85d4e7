import "react-native";

declare module "react-native" {
  // React Native declares this prop in its Flow types and its strict API, but not in its default types.
  interface FlatListProps<ItemT> extends VirtualizedListProps<ItemT> {
    /** Memoizes the item renderer. */
    strictMode?: boolean;
  }
}
