const MEDIA_REJECTIONS = ["AbortError", "NotAllowedError", "NotSupportedError"];

/**
 * In a browser, expo-audio drops the promise of `play()`, so a clip that is cut off or fails would
 * show as a crash. The app hears of failures by the player's own event.
 */
export function ignoreMediaRejections(): void {
  window.addEventListener(
    "unhandledrejection",
    (event) => {
      const { reason } = event;
      if (!(reason instanceof DOMException && MEDIA_REJECTIONS.includes(reason.name))) return;
      event.preventDefault();
      event.stopImmediatePropagation();
    },
    { capture: true },
  );
}
