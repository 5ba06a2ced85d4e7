import type { PlaceCategory } from "@/contract/places";

/** SVG shapes within 50 units of the origin. */
const EMBLEMS: Record<PlaceCategory, string> = {
  restaurant: `<path d="M-44 0h88q0 28-26 36v6h-36v-6q-26-8-26-36z"/>
    <path d="M-20-12q-9-8 0-15t0-15M0-12q-9-8 0-15t0-15M20-12q-9-8 0-15t0-15" fill="none"/>`,
  salon: `<g fill="none"><circle cx="-20" cy="28" r="13"/><circle cx="20" cy="28" r="13"/>
    <path d="M-13 17l37-59M13 17l-37-59"/></g>`,
  hospital: `<path d="M-12-38h24v26h26v24h-26v26h-24v-26h-26v-24h26z"/>`,
  real_estate: `<path d="M0-40l44 38h-12v40h-21v-26h-22v26h-21v-40h-12z"/>`,
  other: `<path d="M-32-14h64l6 54h-76z"/><path d="M-16-14v-10a16 16 0 0 1 32 0v10" fill="none"/>`,
};

function drawEmblem(category: PlaceCategory, color: string, transform: string): string {
  return `<g transform="${transform}" fill="${color}" stroke="${color}" stroke-width="6"
    stroke-linecap="round" stroke-linejoin="round">${EMBLEMS[category]}</g>`;
}

function drawStorefront(category: PlaceCategory, color: string): string {
  return `<rect width="400" height="300" fill="#D6EAF5"/>
    <path d="M0 70h60v200H0zM340 40h60v230h-60z" fill="#C3CAD4"/>
    <rect x="50" y="20" width="300" height="250" fill="#FAF1E4"/>
    <rect y="266" width="400" height="34" fill="#A5A9B0"/>
    <rect x="74" y="150" width="160" height="90" rx="4" fill="#FFE2A8"/>
    <rect x="254" y="150" width="72" height="116" fill="#5A4638"/>
    <rect x="264" y="170" width="52" height="56" fill="#FFE2A8"/>
    <path d="M57 140h286" stroke="#FFF" stroke-width="40"/>
    <path d="M57 140h286" stroke="${color}" stroke-width="40" stroke-dasharray="22"/>
    <circle cx="200" cy="70" r="38" fill="${color}"/>
    ${drawEmblem(category, "#FFF", "translate(200 70) scale(0.52)")}
    <circle cx="88" cy="226" r="22" fill="#5FA463"/><path d="M72 242h32l-5 28H77z" fill="#B9714B"/>`;
}

function drawInterior(category: PlaceCategory, color: string): string {
  return `<rect width="400" height="300" fill="#FAF1E4"/>
    <rect y="250" width="400" height="50" fill="#CFA87E"/>
    ${drawEmblem(category, color, "translate(200 96)")}
    <path d="M80 0v56M320 0v56" stroke="#5A4638" stroke-width="2"/>
    <path d="M58 76a22 22 0 0 1 44 0zM298 76a22 22 0 0 1 44 0z" fill="#F2BE3C"/>
    <rect x="60" y="184" width="280" height="76" fill="${color}"/>
    <rect x="50" y="174" width="300" height="12" rx="4" fill="#5A4638"/>
    <path d="M104 228h32m-16 0v50M184 228h32m-16 0v50M264 228h32m-16 0v50" stroke="#FFF"
      stroke-width="8" stroke-linecap="round"/>`;
}

/** Returns SVG documents of the storefront and the interior of a business in `category`. */
export function drawPlaceIllustrations(category: PlaceCategory, hueDegrees: number): string[] {
  const color = `hsl(${hueDegrees}, 50%, 42%)`;
  return [drawStorefront(category, color), drawInterior(category, color)].map(
    (shapes) =>
      `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" viewBox="0 0 400 300">${shapes}</svg>`,
  );
}
