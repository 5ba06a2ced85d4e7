import type { Dialer } from "@/services/emergency/dialer";

const DIALOG_HTML = `
  <form method="dialog" style="display: grid; gap: 12px; width: 220px">
    <span>전화 앱</span>
    <button value="opened" autofocus style="min-height: 44px; font: inherit">통화</button>
    <button value="failed" style="min-height: 44px; font: inherit">전화를 걸 수 없는 기기</button>
  </form>`;

/** Shows `dialString` in a dialog whose two buttons simulate the phone app opening or failing. */
export const browserDialer: Dialer = {
  open(dialString) {
    const dialog = document.body.appendChild(document.createElement("dialog"));
    dialog.ariaLabel = "전화 앱";
    dialog.style.cssText =
      "border: 0; border-radius: 24px; padding: 24px; font: 15px system-ui; text-align: center";
    dialog.innerHTML = DIALOG_HTML;
    const link = document.createElement("a");
    link.style.cssText = "display: block; font-size: 28px; font-weight: 700; color: inherit";
    link.href = `tel:${dialString}`;
    link.textContent = dialString;
    dialog.prepend(link);
    dialog.showModal();
    return new Promise((resolve) => {
      dialog.addEventListener("close", () => {
        dialog.remove();
        resolve(dialog.returnValue !== "failed");
      });
    });
  },
};
