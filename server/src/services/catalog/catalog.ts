import type { Manufacturer, Page, Scale } from "@shelfpark/contract";
import type { Context } from "../../context";
import { selectManufacturers, selectScales, type ScaleRow } from "../../models/catalog/catalog";

export function toScale(scale: ScaleRow): Scale {
  return { ...scale, label: `1:${scale.ratio}`, sortOrder: Math.round(scale.ratio * 100) };
}

export async function listManufacturers({ db }: Context): Promise<Page<Manufacturer>> {
  return { items: await selectManufacturers(db), nextCursor: null };
}

export async function listScales({ db }: Context): Promise<Page<Scale>> {
  return { items: (await selectScales(db)).map(toScale), nextCursor: null };
}
