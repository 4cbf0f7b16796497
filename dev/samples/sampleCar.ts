import type { CarPatch } from "@shelfpark/contract";
import type { Random } from "./random";
import { NOTES, PAINTS, RANGES, VEHICLES, type Range } from "./garage";
import { BODIES } from "./pictures/bodies";
import { drawCar } from "./pictures/car";
import type { Scene } from "./pictures/scenes";

const ROOMS = [
  { wall: "#e9e4da", table: "#b98a5a" },
  { wall: "#d8dde3", table: "#eceff2" },
  { wall: "#39414b", table: "#20242a" },
  { wall: "#c9d8cf", table: "#7a5a3e" },
  { wall: "#ead9cf", table: "#8d9096" },
  { wall: "#b9cfe2", table: "#55595f" },
];

interface SampleCar {
  range: Range;
  fields: CarPatch & { model: string };
  scenes: Scene[];
}

export function sampleCar(random: Random): SampleCar {
  const [make, model, year, body] = random.pick(VEHICLES);
  const [color, paint] = random.pick(Object.entries(PAINTS));
  const range = random.pick(RANGES);
  const { packaging } = range;
  const isChase = packaging === "carded" && random.chance(0.15);
  const value = Math.ceil((range.price * random.int(10, 22) * (isChase ? 9 : 1)) / 5) / 2;
  const forSale = random.chance(0.14);

  const isSporty = ["coupe", "teardrop", "wedge"].includes(body);
  const car = drawCar(BODIES[body], {
    paint,
    trim: ["White", "Yellow", "Silver"].includes(color) ? "#c8161d" : "#f5f5f5",
    stripe: random.chance(0.4),
    raceNumber: isSporty && random.chance(0.35) ? random.int(2, 99) : undefined,
    wing: isSporty && random.chance(0.5),
    spokes: random.pick([5, 6, 8, 12]),
    rim: random.pick(["#d5d8dc", "#d5d8dc", "#c9a544", "#f2f2f2"]),
  });
  const scene = {
    ...random.pick(ROOMS),
    car,
    packaging,
    caption: `${year} ${make} ${model}`,
    card: random.pick(["#1565c0", "#e8641b", "#263238", "#00796b"]),
  };

  return {
    range,
    scenes: packaging === "boxed" ? [scene, { ...scene, packaging: "loose" }] : [scene],
    fields: {
      make,
      model,
      year,
      color,
      packaging,
      forSale,
      series: random.pick(range.series),
      castingName: packaging === "carded" ? `'${String(year).slice(2)} ${make} ${model}` : null,
      condition: random.pick([
        "mint",
        "mint",
        "near_mint",
        packaging === "loose" ? "played" : "good",
      ]),
      itemNumber: `${random.pick(["HK", "GR", "MT"])}${random.int(100, 999)}`,
      releaseYear: random.int(Math.max(year, 2012), 2025),
      chaseKind: isChase ? "chase" : null,
      purchasePrice: range.price.toFixed(2),
      currentValue: value.toFixed(2),
      askingPrice: forSale ? Math.ceil(value * 1.1).toFixed(2) : null,
      openToTrades: forSale && random.chance(0.5),
      owned: forSale || random.chance(0.95),
      notes: random.chance(0.3) ? random.pick(NOTES) : null,
    },
  };
}
