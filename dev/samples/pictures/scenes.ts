import type { Packaging } from "@shelfpark/contract";
import sharp from "sharp";

export interface Scene {
  /** From `drawCar`. */
  car: string;
  packaging: Packaging;
  caption: string;
  wall: string;
  table: string;
  card: string;
}

function placed(car: string, x: number, y: number, scale: number): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${car}</g>`;
}

const SETTINGS: Record<Packaging, (scene: Scene) => string> = {
  loose: ({ car }) => placed(car, 110, 640, 0.98),
  boxed: ({ car, caption }) => `
    <rect x="116" y="716" width="968" height="22" rx="11" opacity=".25"/>
    <path d="M160 590h880l40 50H120z" fill="#33353a"/>
    <rect x="120" y="640" width="960" height="84" rx="6" fill="#151618"/>
    <text x="600" y="694" font-size="32" fill="#d9c58a">${caption}</text>
    ${placed(car, 190, 618, 0.82)}
    <rect x="138" y="230" width="924" height="408" rx="14" fill="#fff" fill-opacity=".1" stroke="#fff" stroke-opacity=".7" stroke-width="4"/>
    <path d="M840 232h90L790 636h-90zM952 232h24L836 636h-24z" fill="#fff" opacity=".13"/>`,
  carded: ({ car, caption, card }) => `
    <rect x="142" y="76" width="940" height="900" rx="36" opacity=".22"/>
    <rect x="130" y="60" width="940" height="900" rx="36" fill="${card}"/>
    <path d="M130 330Q600 330 1070 150v110Q600 420 130 380z" fill="#ffd21f"/>
    <path d="M130 392Q600 432 1070 276v36Q600 456 130 412z" fill="#fff"/>
    <rect x="520" y="96" width="160" height="34" rx="17" fill="#f1efe9"/>
    <text x="400" y="262" font-size="84" font-style="italic" fill="#fff">DIE-CAST</text>
    ${placed(car, 210, 660, 0.78)}
    <rect x="180" y="330" width="840" height="356" rx="60" fill="#fff" fill-opacity=".16" stroke="#fff" stroke-opacity=".75" stroke-width="5"/>
    <text x="600" y="748" font-size="38" fill="#fff">${caption}</text>`,
};

/** A JPEG of a model as a collector might photograph it. */
export function photograph(scene: Scene): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="720" viewBox="0 0 1200 900"
      font-family="sans-serif" font-weight="bold" text-anchor="middle">
    <radialGradient id="lamp" cy=".4" r=".75">
      <stop stop-color="#fff" stop-opacity=".35"/><stop offset="1" stop-opacity=".18"/>
    </radialGradient>
    <rect width="1200" height="900" fill="${scene.wall}"/>
    <rect y="540" width="1200" height="360" fill="${scene.table}"/>
    <rect width="1200" height="900" fill="url(#lamp)"/>
    ${SETTINGS[scene.packaging](scene)}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}
