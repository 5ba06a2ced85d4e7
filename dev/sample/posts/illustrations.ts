export const FRIDGE = `<rect x="38" y="18" width="44" height="84" rx="5" fill="#fdfdfd"/>
  <path d="M38 48h44M45 30v11M45 56v18" stroke="#9aa5b1" stroke-width="2"/>`;

export const BICYCLE = `<g fill="none" stroke="#323f4b" stroke-width="3" stroke-linejoin="round">
  <circle cx="32" cy="80" r="18"/><circle cx="88" cy="80" r="18"/><path d="M42 48h14M70 42h9l2 12"/>
  <path d="M32 80l19-24h30l7 24M32 80h26l23-24M58 80l-9-31" stroke="#d64545"/></g>`;

export const CHAIR = `<path d="M60 55v40M42 100l18-6 18 6" fill="none" stroke="#323f4b" stroke-width="4"/>
  <rect x="42" y="22" width="36" height="38" rx="9" fill="#2d6a8f"/>
  <rect x="36" y="66" width="48" height="10" rx="5" fill="#2d6a8f"/>`;

export const MICROWAVE = `<rect x="18" y="46" width="84" height="52" rx="5" fill="#fdfdfd"/>
  <rect x="25" y="54" width="52" height="36" rx="3" fill="#323f4b"/>
  <circle cx="89" cy="63" r="5" fill="#9aa5b1"/><circle cx="89" cy="81" r="5" fill="#9aa5b1"/>`;

export const TELEVISION = `<path d="M60 80v16M42 97h36" stroke="#323f4b" stroke-width="5"/>
  <rect x="17" y="32" width="86" height="52" rx="2" fill="#52606d" stroke="#1f2933" stroke-width="3"/>`;

export const CLOSE_UP_VIEW_BOX = "20 30 80 60";

/** Returns an SVG document with `shapes` in front of a wall and a floor. */
export function drawScene(shapes: string, viewBox = "-20 0 160 120"): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" width="960" height="720">
    <path d="M-20 0h160v120H-20z" fill="#e4ddd2"/><path d="M-20 90h160v30H-20z" fill="#c4a57f"/>
    ${shapes}</svg>`;
}
