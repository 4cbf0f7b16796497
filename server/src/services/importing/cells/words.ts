import {
  nameKey,
  type CarState,
  type ChaseKind,
  type Condition,
  type Packaging,
} from "@shelfpark/contract";

export type Vocabulary<Meaning> = (text: string) => Meaning | undefined;

/** Finds what a word means, whatever its case, accents and punctuation. */
function vocabulary<Meaning extends string>(words: Record<Meaning, string>): Vocabulary<Meaning> {
  const meanings = new Map<string, Meaning>();
  for (const [meaning, list] of Object.entries(words) as [Meaning, string][]) {
    for (const word of [meaning, ...list.split(",")]) meanings.set(nameKey(word), meaning);
  }
  return (text) => meanings.get(nameKey(text));
}

export const conditionNamed = vocabulary<Condition>({
  mint: `M, new, perfect, MOC, MIB, MIP, NIB, MISB, neu, neuf, neuve, parfait, nuevo, perfecto,
    novo, nova, perfeito, nuovo, perfetto, nieuw, nieuwstaat, brand new, sealed, unbespielt, nueva,
    lacrado, nuova, perfette`,
  near_mint: `NM, like new, excellent, EX, neuwertig, top, wie neu, sehr gut, comme neuf, très bon,
    très bon état, como nuevo, casi nuevo, excelente, como novo, quase novo, ótimo, come nuovo,
    quasi nuovo, ottimo, als nieuw, zo goed als nieuw, zgan, TBE, muy buen estado, ottime`,
  good: `very good, VG, gut, bon, bon état, bueno, muy bueno, bom, boa, muito bom, buono, buone,
    goed, zeer goed, BE, buen estado, buena, buona`,
  played: `played with, playworn, used, worn, fair, poor, bespielt, gebraucht, joué, usé, jugado,
    usado, brincado, giocato, usato, bespeeld, gebruikt, leicht bespielt, stark bespielt, occasion,
    usada, usata`,
});

export const packagingNamed = vocabulary<Packaging>({
  carded: `card, on card, long card, short card, blister, blister pack, MOC, MIP, Karte,
    sous blister, en blister, cartela, na cartela, in blister, op kaart`,
  boxed: `box, in box, MIB, NIB, MISB, OVP, Karton, Schachtel, boîte, en boîte, caja, en caja,
    caixa, na caixa, scatola, in scatola, doos, in doos`,
  loose: `opened, unboxed, no box, lose, ohne OVP, sans boîte, en vrac, suelto, sin caja, solto,
    sem caixa, sfuso, senza scatola, los, zonder doos, aberto, abierto`,
});

export const chaseNamed = vocabulary<ChaseKind | "regular">({
  treasure_hunt: "TH, T-Hunt, RTH, regular treasure hunt",
  super_treasure_hunt: "STH, super, super TH, super T-Hunt",
  chase: "chase car, green machine, white lightning, ultra red",
  limited: `limited edition, limitiert, édition limitée, edición limitada, edição limitada,
    edizione limitata, gelimiteerd`,
  regular: "mainline, normal, standard, basic, common, none",
});

export const stateNamed = vocabulary<CarState>({
  owned: `own, have, in collection, Besitz, im Besitz, vorhanden, possédé, tengo, en colección,
    tenho, na coleção, posseduto, in bezit`,
  planned: `wishlist, wish, want, want list, need, wanted, gesucht, Wunschliste, recherché, souhaité, buscado,
    deseado, quiero, desejado, quero, cercato, desiderato, gezocht, verlanglijst`,
  sold: "verkauft, vendu, vendido, venduto, verkocht",
});

const answerNamed = vocabulary({
  yes: "y, true, 1, x, ja, j, wahr, oui, vrai, sí, verdadero, sim, verdadeiro, vero, waar",
  no: "n, false, 0, nein, falsch, non, faux, falso, não, nee, onwaar",
});

export function readYesNo(text: string): boolean | undefined {
  if (/^[✓✔✅☑]\ufe0f?$/u.test(text)) return true;
  if (/^[✗✘❌☐]\ufe0f?$/u.test(text)) return false;
  const answer = answerNamed(text);
  return answer && answer === "yes";
}

/** Statuses of a car that is owned, for which we have no field. */
export const ownedStatusNamed = vocabulary({
  ordered: "preorder, preordered, on order, on display, displayed, stored, for sale, for trade",
});

export const giftNamed = vocabulary({
  gift: "free, present, gratis, Geschenk, geschenkt, cadeau, offert, regalo, presente, gekregen",
});

const colorNamed = vocabulary({
  color: `black, white, red, blue, green, yellow, orange, purple, pink, brown, gray, grey, silver,
    gold, beige, chrome, teal, turquoise, schwarz, weiß, rot, blau, grün, gelb, braun, grau, silber,
    noir, blanc, rouge, bleu, vert, jaune, gris, argent, negro, blanco, rojo, azul, verde, amarillo,
    naranja, plata, preto, branco, vermelho, amarelo, laranja, cinza, prata, nero, bianco, rosso,
    blu, giallo, grigio, argento, zwart, wit, rood, blauw, groen, geel, oranje, grijs, zilver`,
});

export function isColor(text: string): boolean {
  const words = text.split(/[^\p{L}]+/u);
  return words.length <= 3 && words.some(colorNamed);
}

/** What a spreadsheet shows for a formula that fails, such as `#REF!` or `#N/A`. */
export function isFormulaError(text: string): boolean {
  return /^#(?:[¡¿]?[\p{Lu}/0]{3,12}[!?]|N\/?[ABDV])$/u.test(text);
}

/** What people write in a cell that they can't fill. */
export function isPlaceholder(text: string): boolean {
  return /^(?:\p{Sc}?\s?[-–—?.]+\s?\p{Sc}?|n\/a|n\.a\.|k\. ?a\.|unknown|null)$/iu.test(text);
}
