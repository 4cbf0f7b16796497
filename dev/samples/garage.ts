import type { Packaging } from "@shelfpark/contract";
import type { BodyName } from "./pictures/bodies";

export const VEHICLES: [make: string, model: string, year: number, body: BodyName][] = [
  ["Nissan", "Skyline GT-R (R34)", 1999, "coupe"],
  ["Nissan", "Silvia S13", 1989, "coupe"],
  ["BMW", "M3 (E30)", 1987, "coupe"],
  ["BMW", "2002 Turbo", 1974, "coupe"],
  ["Audi", "Sport quattro", 1984, "coupe"],
  ["Alfa Romeo", "Giulia Sprint GTA", 1965, "coupe"],
  ["Subaru", "Impreza 22B", 1998, "coupe"],
  ["Škoda", "130 RS", 1977, "coupe"],
  ["Ford", "Escort RS1600", 1970, "coupe"],
  ["Ford", "Mustang Boss 302", 1969, "fastback"],
  ["Chevrolet", "Camaro SS", 1967, "fastback"],
  ["Dodge", "Charger R/T", 1969, "fastback"],
  ["Plymouth", "Barracuda", 1970, "fastback"],
  ["Datsun", "240Z", 1971, "fastback"],
  ["Toyota", "Celica Liftback", 1973, "fastback"],
  ["Aston Martin", "V8 Vantage", 1977, "fastback"],
  ["Porsche", "911 Carrera RS 2.7", 1973, "teardrop"],
  ["Porsche", "911 GT3 RS", 2022, "teardrop"],
  ["Porsche", "356 A", 1956, "teardrop"],
  ["Alpine", "A110", 1971, "teardrop"],
  ["Lamborghini", "Countach LP500 S", 1982, "wedge"],
  ["Ferrari", "F40", 1987, "wedge"],
  ["McLaren", "F1 GTR", 1995, "wedge"],
  ["Honda", "NSX", 1990, "wedge"],
  ["Lancia", "Stratos HF", 1974, "wedge"],
  ["Ford", "GT40 Mk II", 1966, "wedge"],
  ["Lotus", "Esprit S1", 1976, "wedge"],
  ["Volkswagen", "Golf GTI", 1976, "hatch"],
  ["Peugeot", "205 GTI", 1984, "hatch"],
  ["Lancia", "Delta Integrale", 1991, "hatch"],
  ["Honda", "Civic Type R (EK9)", 1997, "hatch"],
  ["Renault", "5 Turbo", 1980, "hatch"],
  ["Datsun", "510 Wagon", 1971, "wagon"],
  ["Volvo", "850 Estate", 1994, "wagon"],
  ["Chevrolet", "Nomad", 1955, "wagon"],
  ["Citroën", "CX Break", 1978, "wagon"],
  ["Chevrolet", "Silverado", 1983, "pickup"],
  ["Toyota", "Hilux", 1985, "pickup"],
  ["Ford", "F-100", 1972, "pickup"],
  ["Volkswagen", "T1 Samba", 1962, "van"],
  ["Dodge", "A100", 1966, "van"],
];

export interface Range {
  manufacturer: string;
  scale: string;
  packaging: Packaging;
  price: number;
  series: (string | null)[];
}

const range = (
  manufacturer: string,
  scale: string,
  packaging: Packaging,
  price: number,
  ...series: string[]
): Range => ({ manufacturer, scale, packaging, price, series: [null, ...series] });

export const RANGES: Range[] = [
  range("Hot Wheels", "1:64", "carded", 1.49, "Mainline", "Then and Now"),
  range("Hot Wheels", "1:64", "carded", 6.99, "Car Culture", "Boulevard"),
  range("Hot Wheels", "1:64", "loose", 1, "Mainline"),
  range("Matchbox", "1:64", "carded", 2.49, "Moving Parts", "Superfast"),
  range("Majorette", "1:64", "loose", 3.49, "Vintage"),
  range("Mini GT", "1:64", "boxed", 13.99),
  range("Tomica", "1:62", "loose", 5.5, "Premium"),
  range("Minichamps", "1:43", "boxed", 49.95),
  range("Norev", "1:43", "boxed", 34.9),
  range("Bburago", "1:24", "loose", 19.99),
  range("AUTOart", "1:18", "loose", 189, "Signature"),
  range("Ertl", "1:16", "loose", 59),
];

export const PAINTS = {
  Red: "#c8161d",
  Blue: "#1857b8",
  "Light blue": "#79b8e0",
  Yellow: "#f4c20d",
  Orange: "#ee7214",
  Green: "#1c6b45",
  Lime: "#8cc523",
  Purple: "#5b2d8e",
  White: "#eeeeea",
  Silver: "#a9afb6",
  Black: "#25272b",
  Teal: "#13898c",
};

export const NOTES = [
  "Found on the pegs on a lunch break.",
  "From the spring swap meet. A small crease on the card.",
  "Rubber tires and a metal base. The photo doesn't do the paint justice.",
  "My dad drove the real one.",
  "Traded two doubles for this.",
];
