import sharp from "sharp";

import { PALETTES } from "@/constants/palette";

/** A speech bubble with 마 cut out of it, filling `scale` of a 1024-point square. */
function mark(scale: number, ground = "none"): Buffer {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">
    <mask id="bubble" maskUnits="userSpaceOnUse" x="-512" y="-512" width="1024" height="1024">
      <g transform="scale(${scale})" stroke-linecap="round" stroke-linejoin="round">
        <rect x="-500" y="-450" width="1000" height="800" rx="300" fill="#fff"/>
        <path d="M-260 300 L-300 470 L-40 320 Z" fill="#fff" stroke="#fff" stroke-width="50"/>
        <g fill="none" stroke="#000" stroke-width="84">
          <rect x="-265" y="-195" width="260" height="280" rx="46"/>
          <path d="M160 -260 V160 M160 -55 H285"/>
        </g>
      </g>
    </mask>
    <rect x="-512" y="-512" width="1024" height="1024" fill="${ground}"/>
    <rect x="-512" y="-512" width="1024" height="1024" fill="#fff" mask="url(#bubble)"/>
  </svg>`);
}

void Promise.all([
  sharp(mark(0.68, PALETTES.light.solid)).removeAlpha().toFile("assets/images/icon.png"),
  // Android may crop all but the middle 61%.
  sharp(mark(0.46)).toFile("assets/images/adaptive-icon.png"),
  sharp(mark(0.9)).resize(96).toFile("assets/images/notification-icon.png"),
]);
