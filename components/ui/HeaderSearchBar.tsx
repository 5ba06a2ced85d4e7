import { Stack, useNavigation } from "expo-router";
import { type ReactNode, useEffect, useRef, useState } from "react";
import type { SearchBarCommands } from "react-native-screens";

import { usePalette } from "@/hooks/ui/usePalette";
import { subscribeToDataErasure } from "@/stores/account/account";
import { showToast } from "@/stores/ui/toast";

import type { SearchFieldProps } from "./SearchField";

interface StackNavigation {
  addListener(event: "transitionEnd", listener: () => void): () => void;
}

/** The search bar of the iOS header, as a controlled input. */
export function HeaderSearchBar({
  placeholder,
  value,
  error,
  autoFocus,
  onChangeText,
  onSubmitEditing,
}: SearchFieldProps): ReactNode {
  const { tint } = usePalette();
  const navigation = useNavigation<StackNavigation>();
  const searchBar = useRef<SearchBarCommands>(null);
  const [typedText, setTypedText] = useState("");
  const showsTypedText = useRef(true);

  // Writing typed text back would interrupt Hangul composition.
  useEffect(() => {
    if (showsTypedText.current && value === typedText) return;
    showsTypedText.current = false;
    searchBar.current?.setText(value);
  }, [value, typedText]);

  // The native bar belongs to the header, so it outlives a remount of the screen.
  useEffect(() => subscribeToDataErasure(() => searchBar.current?.clearText()), []);

  // The native `autoFocus` prop is implemented on Android only.
  useEffect(() => {
    if (!autoFocus) return;
    const unsubscribe = navigation.addListener("transitionEnd", () => {
      unsubscribe();
      searchBar.current?.focus();
    });
    return unsubscribe;
  }, [autoFocus, navigation]);

  useEffect(() => {
    if (error) showToast(error);
  }, [error]);

  function handleChangeText(text: string): void {
    showsTypedText.current = true;
    setTypedText(text);
    onChangeText(text);
  }

  return (
    <Stack.SearchBar
      ref={searchBar}
      placeholder={placeholder}
      placement="stacked"
      autoCapitalize="none"
      tintColor={tint}
      hideWhenScrolling={false}
      hideNavigationBar={false}
      obscureBackground={false}
      onChangeText={({ nativeEvent }) => handleChangeText(nativeEvent.text)}
      onSearchButtonPress={onSubmitEditing}
    />
  );
}
