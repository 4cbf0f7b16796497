import { expect, test } from "vitest";
import { readRounded, splitAmount } from "./amounts";
import { readDate } from "./dates";
import { splitName } from "./names";
import { readYear } from "./numbers";
import { readScaleRatio } from "./scales";

test.each([
  [64, ["1:64", "1/64", "1 : 64", "64", "1/64th", "1:64 scale", "M 1:64", "１：６４"]],
  [64, ["02:04", "2:04:00 AM", "0.086111111", "0,015625", "Jan-64", "1964-01-01"]],
  [43, ["01:43:00", "1:43", "01.01.1943"]],
  [18, ["18-Jan", "2026-01-18", "01:18"]],
  [43, ["1/43e", "1/43ème", "1 op 43", "01.43", "janv-43", "ene-43", "gen-43", "1h 43m"]],
  [24, ["24.01.2025", "1/24/2025", "24-janv.", "24/jan"]],
  [160, ["1:160", "03:40:00"]],
  [87, ["H0"]],
  [undefined, ["small", "3 inch", "1:64 or 1:43"]],
])("the scale 1:%s is read from %j", (ratio, spellings) => {
  expect(spellings.map(readScaleRatio)).toEqual(spellings.map(() => ratio));
});

test.each([
  ["’71 Datsun 510 Wagon", { make: "Datsun", model: "510 Wagon", year: 1971 }],
  ["1965 Ford Mustang 2+2", { make: "Ford", model: "Mustang 2+2", year: 1965 }],
  ["Alfa Romeo Giulia Sprint GTA", { make: "Alfa Romeo", model: "Giulia Sprint GTA" }],
  ["mercedes benz 300 SL (1954)", { make: "Mercedes-Benz", model: "300 SL", year: 1954 }],
  ["'10 Chevy Camaro", { make: "Chevrolet", model: "Camaro", year: 2010 }],
  ["67 Chevy C10", { make: "Chevrolet", model: "C10", year: 1967 }],
  ["24 Ours", { model: "24 Ours" }],
  ["BMW 2002", { make: "BMW", model: "2002" }],
  ["2002 Turbo", { model: "2002 Turbo" }],
  ["2008 Lancer Evolution", { model: "Lancer Evolution", year: 2008 }],
  ["2002 Audi TT", { make: "Audi", model: "TT", year: 2002 }],
  ["1500 Spider", { model: "1500 Spider" }],
  ["Bone Shaker", { model: "Bone Shaker" }],
  ["Jeep", { model: "Jeep" }],
])("%s is split", (name, parts) => {
  expect(splitName(name)).toEqual(parts);
});

test.each(["1968", "1968.0", "1,968", "1 968", "1.968E+03", "’68", "１９６８"])(
  "%s is the year 1968",
  (text) => expect(readYear(text)).toBe(1968),
);

test.each([
  "2024-03-25",
  "2024/3/25",
  "20240325",
  "2024-03-25T23:30:00Z",
  "25.03.2024",
  "2024. 03. 25.",
  "2024年3月25日",
  "3/25/2024 9:15 PM",
  "25-Mar-2024",
  "March 25th, 2024",
  "25. März 2024",
  "25 de março de 2024",
  "25 maart 2024",
  "25. Mrz 2024",
  "25 mrt 24",
  "25/03/2024 10.30",
  "45376",
])("%s is 25 March 2024", (text) => {
  expect(readDate(text)).toMatchObject([{ day: "2024-03-25" }]);
});

test.each([
  ["24-03-25", ["2025-03-24", "2024-03-25"]],
  ["25-Mar-24", ["2024-03-25", "2025-03-24"]],
  ["10/11/12", ["2012-11-10", "2012-10-11", "2010-11-12"]],
  ["98.03.25", ["1998-03-25"]],
  ["24/3/5", ["2024-03-05"]],
  ["5-Mar-24", ["2024-03-05"]],
  ["2023-02-29", []],
  ["5-Foo-24", []],
])("%s can be %j", (text, days) => {
  expect(readDate(text).map(({ day }) => day)).toEqual(days);
});

test.each([
  ["1.250,00 €", "1250.00", "€"],
  ["$1,250.5", "1250.50", "$"],
  ["R$ 19,9", "19.90", "R$"],
  ["Fr. 12.-", "12.00", "FR"],
  ["12,- €", "12.00", "€"],
  ["1\u00a0250 kr.", "1250.00", "KR"],
  ["20€50", "20.50", "€"],
  ["12'50 euros", "12.50", "EURO"],
  ["€ 30,=", "30.00", "€"],
  ["$.99", "0.99", "$"],
  ["usd 3.33333", "3.33", "USD"],
  ["0.995", "1.00", undefined],
  ["1.25E+03", "1250.00", undefined],
])("%s is %s", (text, amount, sign) => {
  const parts = splitAmount(text)!;
  expect({ ...readRounded(parts.number), sign: parts.sign }).toMatchObject({ amount, sign });
});

test.each(["12 pcs", "about 5", "5-10", "2 for 5", "#VALUE!"])("%s is no amount", (text) => {
  expect(splitAmount(text)).toBeUndefined();
});
