import { describe, expect, test } from "vitest";
import { read } from "../../../../test/support/sheets";

describe("rows between the cars", () => {
  test.each([
    "Matchbox Total,3,2.50",
    "Subtotal Hot Wheels,,2.50",
    "Total (3 cars),,2.50",
    "Collection value:,,2.50",
    "Total,3,without the loose ones",
    "Average,,1.25",
    "Insgesamt,3 Modelle,",
    "Valor total,,R$ 2.50",
    "Totale complessivo,,2.50 €",
    "Eindtotaal,,2.50",
    "Matchbox,,",
    "Top shelf:,,",
  ])("%s is listed, and is no car", async (row) => {
    const { cars, ignored } = await read(`Name,Qty,Price\nDeora,1,1.00\n${row}`);
    expect([cars.length, ignored.map(({ line }) => line)]).toEqual([1, [3]]);
  });

  test.each(["Total Recall Taxi,,", "Peugeot 206 Total,,", "Count Muscula,,", "Deora,TH,Loose"])(
    "%s is a car",
    async (row) => expect((await read(`Name,TH,Loose\nMini,,\n${row}`)).cars).toHaveLength(2),
  );

  test("a later header moves and adds columns", async () => {
    const { cars } = await read(
      "Name,Price,Value\nDeora,1,2\n\nName,Value,Color,Price\nMini,4,red,3\nName,Price,Value\nGT,5,6",
    );
    expect(cars).toMatchObject([
      { purchasePrice: "1.00", currentValue: "2.00" },
      { purchasePrice: "3.00", currentValue: "4.00", color: "red" },
      { purchasePrice: "5.00", currentValue: "6.00" },
    ]);
  });
});

test.each([
  [
    "a place in a series is no scale",
    "Name,Series,Series #\nDeora,Legends,1/10",
    [{ scaleId: null, privateNote: "Series #: 1/10" }],
  ],
  [
    "a brand beside Mattel is the manufacturer",
    "Manufacturer,Brand,Model\nMattel,Matchbox,Ford Bronco",
    [{ manufacturerId: "Matchbox", make: "Ford", privateNote: "Manufacturer: Mattel" }],
  ],
  ["Car beside Model can be the make", "Car,Model\nFord,GT", [{ make: "Ford", castingName: null }]],
  [
    "a manufacturer may start like a make",
    "Mini GT Porsche 911\nMini Cooper",
    [
      { manufacturerId: "Mini GT", make: "Porsche" },
      { manufacturerId: null, make: "Mini" },
    ],
  ],
  [
    "several columns of ticks fill one field",
    "Name,TH,STH,Sold,Wishlist,Carded,Boxed\nA,,x,no,yes,no,yes\nB,x,x,no,no,no,no",
    [
      { chaseKind: "super_treasure_hunt", owned: false, packaging: "boxed" },
      { chaseKind: "treasure_hunt", owned: true, packaging: "loose", privateNote: "STH: x" },
    ],
  ],
  [
    "a numbered box is no packaging",
    "Name,Box\nA,1\nB,2",
    [{ privateNote: "Box: 1" }, { privateNote: "Box: 2" }],
  ],
  [
    "a summary is no header",
    "Value,9,Paid,8\nMake,Model,Paid,Value\nFord,GT,8,9",
    [{ model: "GT" }],
  ],
  [
    "an untitled model may stand before its make",
    "Workshop,red,NSX,Acura\nCity,blue,Riviera,Buick",
    [{ model: "NSX" }, { model: "Riviera" }],
  ],
  [
    "an untitled count with a decimal point is no price",
    "Ford,Capri,2.0,1.5,12.0\nOpel,Manta,1.0,3.0,7.25",
    [
      { purchasePrice: "1.50", currentValue: "12.00", privateNote: "2.0" },
      { purchasePrice: "3.00", currentValue: "7.25" },
    ],
  ],
  [
    "our own titles may be in capitals",
    "MODEL,DATE ADDED,SHELFPARK ID\nGT,2026-03-31,",
    [{ model: "GT", privateNote: null }],
  ],
  [
    "a model may start like a year",
    "Make,Name,Year\nBMW,2002 Turbo,1973",
    [{ model: "2002 Turbo", year: 1973, releaseYear: null }],
  ],
  ["a checklist owns what is ticked", "Name,Have\nA,x\nB,", [{ owned: true }, { owned: false }]],
  [
    "a condition can be a phrase",
    "Name,Condition\nA,Mint in box\nB,Played (no tires)",
    [
      { condition: "mint", packaging: "boxed", privateNote: null },
      { condition: "played", privateNote: "Condition: Played (no tires)" },
    ],
  ],
  [
    "what is only roughly known is noted",
    "Name,Year,Paid,Date\nDeora,1960s,gift,Mar-21",
    [{ year: null, purchasePrice: null, privateNote: "Year: 1960s\nPaid: gift\nDate: Mar-21" }],
  ],
  ["a word in a title is no currency", "Name,Price (all in)\nDeora,5", [{ currency: "USD" }]],
  ["yen have no decimals", 'Name,Price\nAE86,"¥1,200"', [{ purchasePrice: "1200.00" }]],
  [
    "a dotted date starts with the day",
    "Name,Date\nA,03.04.2024",
    [{ purchaseDate: "2024-04-03" }],
  ],
  [
    "a dotted date follows its column",
    "Name,Date\nA,03.04.2024\nB,03.25.2024",
    [{ purchaseDate: "2024-03-04" }, { purchaseDate: "2024-03-25" }],
  ],
])("%s", async (_, text, cars) => {
  expect(await read(text)).toMatchObject({ cars, problems: [] });
});

test("what a spreadsheet has spoiled is a problem", async () => {
  const { problems } = await read("Make,Model,Series\nFord,GT,#N/A\nSaab,2024-09-03,");
  expect(problems).toEqual([
    "2 Series “#N/A”: Its formula gives an error.",
    "3 A spreadsheet turned its name into the date 2024-09-03.",
  ]);
});
