import { nameKey, type Manufacturer } from "@shelfpark/contract";
import type { ScaleRow } from "../../models/catalog/catalog";
import { readScaleRatio } from "./cells/scales";

/** Our lists of manufacturers and scales, as a sheet's text finds them. */
export interface Catalog {
  manufacturerNamed(text: string): Manufacturer | undefined;
  manufacturerWithId(id: string | null): Manufacturer | undefined;
  scaleIdOf(text: string): string | undefined;
  hasScale(id: string): boolean;
}

const NICKNAMES = {
  HW: "Hot Wheels",
  "Hot Wheel": "Hot Wheels",
  "Mattel Hot Wheels": "Hot Wheels",
  MBX: "Matchbox",
  Lesney: "Matchbox",
  Burago: "Bburago",
  JL: "Johnny Lightning",
  Otto: "OttOmobile",
  TLV: "Tomica Limited Vintage",
};

/** Collectors say "Jada" for Jada Toys, and write "Corgi Toys" for Corgi. */
const TRADE_WORD = /[ -](?:toys|(?:scale )?models?|diecast|machines|works|collectibles|editions)$/i;

function shortKey(name: string): string {
  return nameKey(name.replace(TRADE_WORD, ""));
}

export function indexCatalog(manufacturers: Manufacturer[], scales: ScaleRow[]): Catalog {
  const active = manufacturers.filter(({ active }) => active);
  const byId = new Map<string | null, Manufacturer>(active.map((item) => [item.id, item]));
  const byName = new Map(active.map((item) => [nameKey(item.name), item]));
  const byShortName = new Map<string, Manufacturer | undefined>([
    ...active.map((item) => [shortKey(item.name), item] as const),
    ...Object.entries(NICKNAMES).map(
      ([nickname, name]) => [nameKey(nickname), byName.get(nameKey(name))] as const,
    ),
  ]);
  const scaleIds = new Map<number | undefined, string>(scales.map(({ ratio, id }) => [ratio, id]));

  return {
    manufacturerNamed: (text) => byName.get(nameKey(text)) ?? byShortName.get(shortKey(text)),
    manufacturerWithId: (id) => byId.get(id),
    scaleIdOf: (text) => scaleIds.get(readScaleRatio(text)),
    hasScale: (id) => scales.some((scale) => scale.id === id),
  };
}
