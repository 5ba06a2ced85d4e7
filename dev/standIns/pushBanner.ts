const DISMISS_TIMEOUT_MS = 20_000;

const BANNER_STYLE = `position: fixed; top: 8px; left: 8px; right: 8px; z-index: 9999; display: flex;
  max-width: 414px; margin: auto; border-radius: 22px; color-scheme: light dark; color: CanvasText;
  background: color-mix(in srgb, Canvas 90%, gray); box-shadow: 0 6px 24px rgb(0 0 0 / 25%)`;
const BUTTON_STYLE = `padding: 14px 16px; border: 0; background: none; color: inherit; cursor: pointer;
  font: 15px/20px system-ui, sans-serif; text-align: left`;

function createElement(tag: string, style: string, ...children: (Node | string)[]): HTMLElement {
  const node = document.createElement(tag);
  node.style.cssText = style;
  node.append(...children);
  return node;
}

/** Renders a push above the page, like a system notification banner. */
export function showPushBanner(title: string, message: string, onTap: () => void): void {
  const heading = createElement("strong", "display: block", title);
  const openButton = createElement("button", `${BUTTON_STYLE}; flex: 1`, heading, message);
  const dismissButton = createElement("button", BUTTON_STYLE, "✕");
  const banner = createElement("aside", BANNER_STYLE, openButton, dismissButton);
  banner.ariaLabel = "푸시 알림";
  dismissButton.ariaLabel = "알림 닫기";
  openButton.onclick = onTap;
  banner.onclick = () => banner.remove();
  setTimeout(() => banner.remove(), DISMISS_TIMEOUT_MS);
  document.body.append(banner);
}
