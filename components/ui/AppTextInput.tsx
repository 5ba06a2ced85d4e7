import { type ReactNode, type Ref, use, useEffect, useImperativeHandle, useRef } from "react";
import { Platform, TextInput, type TextInputProps } from "react-native";

import { MAX_FONT_SCALE } from "@/constants/typeScale";
import { usePalette } from "@/hooks/ui/usePalette";
import { WindowShownContext } from "@/providers/WindowShownContext";

/** 30% opacity. Android draws `selectionColor` behind the selected text as given. */
const HIGHLIGHT_ALPHA_HEX = "4D";

/** The base of every text input: a tinted caret, and an `autoFocus` that also works in a sheet. */
export function AppTextInput({
  ref,
  autoFocus,
  ...props
}: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  const { tint, muted } = usePalette();
  const isWindowShown = use(WindowShownContext);
  const input = useRef<TextInput>(null);
  const isFocusDeferred = useRef(autoFocus && !isWindowShown);
  useImperativeHandle(ref, () => input.current as TextInput, []);
  useEffect(() => {
    if (isWindowShown && isFocusDeferred.current) input.current?.focus();
  }, [isWindowShown]);

  return (
    // eslint-disable-next-line no-restricted-syntax -- This is the wrapper.
    <TextInput
      ref={input}
      autoFocus={autoFocus && isWindowShown}
      cursorColor={tint}
      selectionHandleColor={tint}
      selectionColor={Platform.OS === "android" ? tint + HIGHLIGHT_ALPHA_HEX : tint}
      placeholderTextColor={muted}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  );
}
