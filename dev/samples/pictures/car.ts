import type { Body } from "./bodies";

interface Livery {
  paint: string;
  trim: string;
  stripe: boolean;
  raceNumber: number | undefined;
  wing: boolean;
  spokes: number;
  rim: string;
}

function drawWheel(x: number, radius: number, { spokes, rim }: Livery): string {
  const inner = radius * 0.68;
  const spoke = (_: unknown, index: number): string =>
    `<path d="M0 0V${inner}" transform="rotate(${(360 / spokes) * index + x})"/>`;
  return `<g transform="translate(${x} ${-radius})">
    <circle r="${radius}" fill="#17181a"/>
    <circle r="${radius - 9}" fill="none" stroke="#2c2e31" stroke-width="3"/>
    <circle r="${inner}" fill="#2a2c30" stroke="${rim}" stroke-width="7"/>
    <g stroke="${rim}" stroke-width="${64 / spokes}">${Array.from({ length: spokes }, spoke).join("")}</g>
    <circle r="13" fill="${rim}"/><circle r="5" fill="#333"/>
  </g>`;
}

function drawDecals({ belt, pillars }: Body, { trim, stripe, raceNumber }: Livery): string {
  const middle = -(belt + 46) / 2;
  const door = Math.min(pillars.at(-1) ?? 0, 430) + 110;
  const stripes = `<path d="M0 ${middle - 22}H1000v20H0zM0 ${middle + 6}H1000v7H0z" fill="${trim}"/>`;
  const roundel = `<circle cx="${door}" cy="${middle}" r="42" fill="#fafafa"/>
    <text x="${door}" y="${middle + 17}" font-size="48" fill="#1b1b1b">${raceNumber}</text>`;
  return (stripe ? stripes : "") + (raceNumber ? roundel : "");
}

/** SVG for a car that stands at the origin. */
export function drawCar(body: Body, livery: Livery): string {
  const { outline, glass, pillars, belt, axles, wheel, headlight, deck } = body;
  const door = pillars.at(-1) ?? 0;
  const wing = `<path d="M70 ${20 - deck}l-16-56h22l26 56z" fill="#222"/>
    <path d="M4 ${-deck - 52}l128 12v12l-124-4z" fill="${livery.paint}" stroke="#0005" stroke-width="2"/>`;
  return `
    <clipPath id="shell"><path d="${outline}"/></clipPath>
    <clipPath id="panes"><path d="${glass}"/></clipPath>
    <linearGradient id="gloss" x2="0" y2="1">
      <stop stop-color="#fff" stop-opacity=".4"/>
      <stop offset=".35" stop-color="#fff" stop-opacity=".08"/>
      <stop offset=".5" stop-color="#fff" stop-opacity=".3"/>
      <stop offset=".56" stop-opacity=".04"/>
      <stop offset="1" stop-opacity=".42"/>
    </linearGradient>
    <radialGradient id="shade"><stop offset=".5" stop-opacity=".5"/><stop offset="1" stop-opacity="0"/></radialGradient>
    <ellipse cx="500" cy="-4" rx="540" ry="34" fill="url(#shade)"/>
    ${livery.wing ? wing : ""}
    <path d="${outline}" fill="${livery.paint}" stroke="#0006" stroke-width="3"/>
    <g clip-path="url(#shell)">
      ${drawDecals(body, livery)}
      <path d="${outline}" fill="url(#gloss)"/>
      <path d="M${door} ${-belt}V-86q0 20 20 20h228l8 ${66 - belt}" fill="none" stroke="#0005" stroke-width="3"/>
      <rect x="${door + 16}" y="${16 - belt}" width="36" height="8" rx="4" fill="#e4e4e4"/>
      <path d="M0-98h120v16H0zM890-90h110v16H890z" fill="#1f2023"/>
      <ellipse cx="${headlight[0] + 8}" cy="${-headlight[1]}" rx="28" ry="13" fill="#fff8dc" stroke="#0006" stroke-width="2"/>
      <rect y="${24 - deck}" width="${1000 - headlight[0]}" height="22" rx="6" fill="#b3121b"/>
      ${axles.map((x) => `<circle cx="${x}" cy="${-wheel}" r="${wheel + 10}" fill="#0c0c0d"/>`).join("")}
    </g>
    <path d="${glass}" fill="#24323f" stroke="#111" stroke-width="4" stroke-linejoin="round"/>
    <g clip-path="url(#panes)">
      <path d="M420-150l150-260h60l-150 260zM500-150l150-260h16l-150 260z" fill="#fff" opacity=".18"/>
      ${pillars.map((x) => `<path d="M${x} 0V-420" stroke="${livery.paint}" stroke-width="14"/>`).join("")}
    </g>
    ${axles.map((x) => drawWheel(x, wheel, livery)).join("")}`;
}
