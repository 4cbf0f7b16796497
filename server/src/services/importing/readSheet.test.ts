import { OTHER_MANUFACTURER_ID } from "@shelfpark/contract";
import fc from "fast-check";
import Papa from "papaparse";
import { describe, expect, test } from "vitest";
import { read } from "../../../../test/support/sheets";
import { ApiError } from "../../errors";
import { guardText, readList, unguardText } from "../ownSheet";

describe("files as people save them", () => {
  const header = ["Brand", "Scale", "Make", "Model", "Year", "Color", "Paid", "Value"];
  const rows = [
    ["Norev", "1:43", "Citroën", "SM", "1971", "green", "€19.99", "€1,250.00"],
    ["Hot Wheels", "1:64", "Škoda", "110 R, rally", "", "red", "€2.49", ""],
    ["Matchbox", "1:64", "Ford", "Capri", "1974", "blue", "€3.00", "€0.00"],
  ];
  const table = [header, ...rows];
  const csv = (lines: string[][], config?: Papa.UnparseConfig) =>
    Papa.unparse(lines, { newline: "\n", ...config });
  const edited = (edit: (cell: string) => string) => table.map((row) => row.map(edit));
  const german = (cell: string) =>
    cell.startsWith("€")
      ? `${cell.slice(1).replace(/[.,]/g, (m) => (m === "." ? "," : "."))} €`
      : cell;

  test("a clean one gives every field", async () => {
    expect((await read(csv(table))).cars).toMatchObject([
      {
        manufacturerId: "Norev",
        scaleId: "1:43",
        make: "Citroën",
        model: "SM",
        year: 1971,
        color: "green",
        purchasePrice: "19.99",
        currentValue: "1250.00",
        currency: "EUR",
        privateNote: null,
      },
      { model: "110 R, rally", year: null, currentValue: null },
      { currentValue: "0.00" },
    ]);
  });

  test.each(
    Object.entries({
      tabs: csv(table, { delimiter: "\t" }),
      "semicolons and decimal commas": csv(edited(german), { delimiter: ";" }),
      "a Markdown table": [header, header.map(() => "---"), ...rows]
        .map((row) => `| ${row.join(" | ")} |`)
        .join("\n"),
      "a BOM, CRLF and quotes": `\ufeff${csv(table, { newline: "\r\n", quotes: true })}`,
      "CR line ends": csv(table, { newline: "\r" }),
      "mixed line ends": csv(table).replace("\n", "\r\n"),
      "padding around quotes": csv(table, { delimiter: " , ", quotes: true }),
      "capital titles": csv([header.map((title) => title.toUpperCase()), ...rows]),
      "decomposed accents": csv(table).normalize("NFD"),
      "no-break spaces": csv(edited((cell) => cell.replaceAll(" ", "\u00a0"))),
      "a title and empty rows": csv([["My cars, by maker"], [], header, ["", ""], ...rows, []]),
      "details above the header": csv([["Name", "Ann"], ["Date", "2026-01-02"], ...table]),
      "a repeated header": csv([header, rows[0]!, header, ...rows.slice(1)]),
      "a totals row": csv([...table, ["Total:", "", "", "3 cars", "", "", "€25.48"]]),
      "a separator hint": `sep=,\n${csv(table)}`,
      "a code fence": `\`\`\`csv\n${csv(table)}\n\`\`\``,
      "control characters": csv(edited((cell) => `${cell}\0`)),
      placeholders: csv(edited((cell) => cell || "n/a")),
      "reversed columns": csv(table.map((row) => row.toReversed())),
      "no header": csv(rows),
      "a title and no header": csv([["My cars"], [], ...rows]),
      "titles in another language": csv([
        ["Tillverkare", "Skala", "Bilmärke", "Bilmodell", "År", "Färg", "Betalt", "Värde"],
        ...rows,
      ]),
    }),
  )("%s gives the same cars", async (_, text) => {
    const [variant, clean] = await Promise.all([read(text), read(csv(table))]);
    expect(variant.problems).toEqual([]);
    expect(variant.cars).toEqual(clean.cars);
  });
});

describe("columns", () => {
  test.each([
    "Hersteller;Maßstab;Marke;Modell;Farbe;Kaufpreis (€);Anzahl;Notizen",
    "Fabricant;Échelle;Marque;Modèle;Couleur;Prix d’achat;Quantité;Remarques",
    "Fabricante;Escala;Marca;Modelo;Color;Precio;Cantidad;Observaciones",
    "Fabricante;Escala;Marca;Modelo;Cor Principal;Preço;Qtd;Notas/Tema",
    "Produttore;Scala;Marca;Modello;Colore;Prezzo;Quantità;Note",
    "Fabrikant;Schaal;Merk;Model;Kleur;Aankoopprijs;Aantal;Opmerkingen",
  ])("are matched by their titles: %s", async (titles) => {
    const { uses } = await read(`${titles}\na;b;c;d;e;f;g;h`);
    expect(uses.join()).toBe(
      "manufacturer,scale,make,model,color,purchasePrice,quantity,privateNote",
    );
  });

  test("Brand goes by what it holds, cell by cell", async () => {
    expect((await read("Brand,Model\nPorsche,911\nAudi,TT")).uses).toEqual(["make", "model"]);
    const mixed = await read(
      "Brand,Model\nhotwheels,Twin Mill\nMercury,Cougar\nFord,GT\nJada,Supra\nKia,Soul",
    );
    expect(mixed.cars.map((car) => [car.manufacturerId, car.make])).toEqual([
      ["Hot Wheels", null],
      [null, "Mercury"],
      [null, "Ford"],
      ["Jada Toys", null],
      [null, "Kia"],
    ]);
  });

  test("a Year that the names contradict is the release year", async () => {
    const { cars } = await read("year,toy_num,model_name\n2019,FYB1,'67 Camaro\n2020,007,Deora");
    expect(cars).toMatchObject([
      { year: 1967, releaseYear: 2019, model: "Camaro", castingName: "'67 Camaro" },
      { year: null, releaseYear: 2020, itemNumber: "007" },
    ]);
  });

  test("notes and unmatched ones go into the private note, never the public one", async () => {
    const { cars } = await read("Name,Wheel color,Status,Notes\nDeora,gold,on display,=from Bob");
    expect(cars[0]).toMatchObject({
      privateNote: "=from Bob\nWheel color: gold\nStatus: on display",
      notes: null,
      color: null,
    });
  });

  test("follow the collector's choices, and defaults fill only gaps", async () => {
    const { cars } = await read(
      "Name,Scale,Color,Paint job,Seen\nDeora,,red,blue,x\nMini,1/18,,,",
      {
        columns: { 3: "color", 4: "skip" },
        defaults: { scaleId: "1:64", packaging: "loose" },
      },
    );
    expect(cars).toMatchObject([
      { scaleId: "1:64", color: "blue", privateNote: "Color: red", packaging: "loose" },
      { scaleId: "1:18" },
    ]);
  });

  test("a title can be the word that its yes and no refer to", async () => {
    const { cars } = await read("Name,STH,Wishlist,Condition\nA,x,no,MIB\nB,,yes,loose");
    expect(cars).toMatchObject([
      { chaseKind: "super_treasure_hunt", owned: true, condition: "mint", packaging: "boxed" },
      { chaseKind: null, owned: false, packaging: "loose" },
    ]);
  });
});

test("a pasted list gives a car for each line", async () => {
  const { rows } = await read(
    '• ’69 Dodge Charger\n\n2) Twin Mill, red\n"Eleanor" Mustang\nNorev 1:43 Citroën DS\nChase',
  );
  expect(rows).toMatchObject([
    { line: 1, car: { make: "Dodge", year: 1969, castingName: "’69 Dodge Charger" } },
    { line: 3, car: { make: null, model: "Twin Mill, red" } },
    { line: 4, car: { model: '"Eleanor" Mustang' } },
    { line: 5, car: { manufacturerId: "Norev", scaleId: "1:43", make: "Citroën", model: "DS" } },
    { line: 6, car: { model: "Chase" } },
  ]);
});

describe("what is ambiguous", () => {
  const text = "Name;Price;Bought\nDeora;1.250;03/04/2024";

  test("is asked, and is a problem until it is answered", async () => {
    const open = await read(text);
    expect(open.questions).toMatchObject([
      { id: "point", answer: null },
      { id: "dayFirst/monthFirst", answer: null },
    ]);
    expect(open.rows[0]!.outcome).toBe("problem");

    const answered = await read(text, {
      answers: { point: "decimals", "dayFirst/monthFirst": "monthFirst" },
    });
    expect(answered.cars).toMatchObject([{ purchasePrice: "1.25", purchaseDate: "2024-03-04" }]);
  });

  test("is settled by the sheet's other rows", async () => {
    const { questions, cars } = await read(`${text}\nMini;2,50;25/04/2024`);
    expect(questions).toEqual([]);
    expect(cars[0]).toMatchObject({ purchasePrice: "1250.00", purchaseDate: "2024-04-03" });
  });

  test("a two-digit year may stand first", async () => {
    const short = "Name,Bought\nDeora,24-03-25\nMini,23-11-02";
    const days = async (...sheet: Parameters<typeof read>) =>
      (await read(...sheet)).cars.slice(0, 2).map((car) => car.purchaseDate);
    expect((await read(short)).questions).toEqual([
      {
        id: "dayFirst/yearFirst",
        prompt: "Which day is 24-03-25?",
        choices: { dayFirst: "Mar 24, 2025", yearFirst: "Mar 25, 2024" },
        answer: null,
      },
    ]);
    const yearFirst = ["2024-03-25", "2023-11-02"];
    expect(await days(short, { answers: { "dayFirst/yearFirst": "yearFirst" } })).toEqual(
      yearFirst,
    );
    expect(await days(`${short}\nGT,99-12-24`)).toEqual(yearFirst);
    expect(await days(`${short}\nGT,24-12-99`)).toEqual(["2025-03-24", "2002-11-23"]);
    expect(await days(`${short}\nGT,24/12/1999`)).toEqual([null, null]);
  });

  test.each(["05/05/24", "15-Mar-24", "15-Mar-2024"])(
    "%s settles no other date's day and month",
    async (first) => {
      const text = `Name,Bought\nDeora,${first}\nMini,03-04-24`;
      const answers = { "dayFirst/yearFirst": "dayFirst" };
      const { questions, cars } = await read(text, { answers });
      expect(questions.filter(({ answer }) => !answer)).toMatchObject([
        { id: "dayFirst/monthFirst/yearFirst" },
      ]);
      expect(cars[1]!.purchaseDate).toBeNull();
      const settled = await read(text, {
        answers: { ...answers, "dayFirst/monthFirst/yearFirst": "monthFirst" },
      });
      expect(settled.cars.map((car) => car.purchaseDate)).toEqual([
        first === "05/05/24" ? "2024-05-05" : "2024-03-15",
        "2024-03-04",
      ]);
    },
  );

  test.each([
    ["BMW,2002,red\nRover,2000,blue", "model", { model: "2002", year: null }],
    ["BMW,2002,1972\nRover,2000,1966", "model", { model: "2002", year: 1972 }],
    ["BMW,2002,Attic\nRover,2000,Hall", "model", { model: "2002", privateNote: "Attic" }],
    ["Ford,1967,Mustang\nAudi,2002,TT", "year", { model: "Mustang", year: 1967 }],
    ["2002,BMW,Attic\n2000,Rover,Hall", null, { model: "" }],
    ["Ford,1920,5\nFord,1910,7", null, { model: "" }],
  ])("untitled years may be models: %j", async (text, answer, car) => {
    const { questions, cars } = await read(text);
    expect(questions).toMatchObject([{ id: "yearOrModel", answer }]);
    expect(cars[0]).toMatchObject(car);
    const answered = await read(text, { answers: { yearOrModel: "model" } });
    expect(answered.cars[0]!.model).toBe(/\d{4}/.exec(text)![0]);
    expect((await read(text, { columns: { 2: "model" } })).questions).toEqual([]);
  });

  test("so is the column of names, where several untitled ones could be it", async () => {
    const untitled = "NSX,Acura,Workshop\nRiviera,Buick,City";
    expect((await read(untitled)).questions).toMatchObject([
      { id: "nameColumn", choices: { 0: "NSX", 2: "Workshop" } },
    ]);
    expect((await read(untitled, { answers: { nameColumn: "0" } })).cars[0]!.model).toBe("NSX");
  });

  test("a dollar is the collector's own, or else a question with USD suggested", async () => {
    const dollars = "Name,Price\nDeora,$5\nMini,6";
    expect((await read(dollars, {}, "CAD")).cars.map((car) => car.currency)).toEqual([
      "CAD",
      "CAD",
    ]);
    expect((await read(dollars, {}, "EUR")).questions).toMatchObject([{ id: "$", answer: "USD" }]);
    expect((await read(dollars, { answers: { $: "AUD" } }, "EUR")).cars[1]!.currency).toBe("AUD");
  });
});

describe("problems", () => {
  const text = [
    "Name,Year,Price,Value",
    '"Two\nlines",1970,1,1',
    "Early,1800,1,1",
    ",1970,1,1",
    "Shifted,1970,12,50,1",
    '"Unclosed,1970,1,1',
    "Mixed,1970,€1,£1",
    "Owed,1970,-5,1",
  ].join("\n");

  test("name their line and reason, and spare the other rows", async () => {
    const { problems, rows } = await read(text);
    expect(problems).toEqual([
      expect.stringMatching(/^4 Year “1800”: Enter a year from 1900/),
      "5 It has no model or name.",
      expect.stringMatching(/^6 It has more cells than the table/),
      "8 It mixes EUR and GBP, but a car has one currency.",
      "9 Price “-5”: An amount can't be negative.",
    ]);
    const good = rows.filter(({ outcome }) => outcome === "new");
    expect(good.map(({ car }) => car.model)).toEqual(["Two lines", '"Unclosed']);
  });

  test("with a cell can be kept in the private note instead", async () => {
    const { rows } = await read(text, { keepUnreadable: true });
    expect(rows[1]).toMatchObject({
      outcome: "new",
      car: { year: null, privateNote: "Year: 1800" },
    });
    expect(rows[2]!.outcome).toBe("problem");
  });

  test("an unlisted manufacturer is none: it is kept, or filed as the collector says", async () => {
    const typed = "Manufacturer,Name\nHot Weels,Deora\nHot Wheels Premium,Mini";
    expect((await read(typed)).cars).toMatchObject([
      { manufacturerId: OTHER_MANUFACTURER_ID, requestedManufacturer: "Hot Weels" },
      { manufacturerId: "Hot Wheels", privateNote: "Manufacturer: Hot Wheels Premium" },
    ]);
    const filed = await read(typed, { manufacturers: { "Hot Weels": "Hot Wheels" } });
    expect(filed.cars[0]).toMatchObject({
      manufacturerId: "Hot Wheels",
      requestedManufacturer: null,
    });
  });

  test("any text is read or refused with a reason, and no line comes twice", async () => {
    const pieces = [
      ...',;\t"\n\r\0 ',
      "Name",
      "Price",
      "Date",
      "1.250",
      "$",
      "Ford",
      "1/2/24",
      "🚗",
    ];
    await fc.assert(
      fc.asyncProperty(
        fc.string({ unit: fc.constantFrom(...pieces), size: "medium" }),
        async (text) => {
          const sheet = await read(text).catch(
            (error) => void expect(error).toBeInstanceOf(ApiError),
          );
          const lines = [...(sheet?.rows ?? []), ...(sheet?.ignored ?? [])].map(({ line }) => line);
          expect(new Set(lines).size).toBe(lines.length);
          expect(Math.max(...lines)).toBeLessThanOrEqual(text.split(/\r\n?|\n/).length);
        },
      ),
      { numRuns: 300 },
    );
  });
});

test("guarded text starts no formula, and comes back as it was", () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."'=+-@a6") }), (text) => {
      expect(guardText(text)).not.toMatch(/^[=+\-@]/);
      expect(unguardText(guardText(text))).toBe(text);
    }),
  );
  expect(guardText("'67 Camaro")).toBe("'67 Camaro");
  expect(readList('JDM, "Red, white"')).toEqual(["JDM", "Red, white"]);
});
