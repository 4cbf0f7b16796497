import {
  nameKey,
  SHEET_FIELD_LABELS,
  SHEET_FIELDS,
  type ColumnUse,
  type SheetField,
} from "@shelfpark/contract";

/** In English, German, French, Spanish, Portuguese, Italian and Dutch, besides our own titles. */
const TITLES: Partial<Record<SheetField, string>> = {
  name: `name, car, car name, model name, vehicle, title, item, item name, product, product name,
    Bezeichnung, Fahrzeug, Auto, Modellname, Titel, nom, voiture, véhicule, désignation, titre,
    nombre, coche, vehículo, título, nome, carro, veículo, miniatura, veicolo, vettura, titolo,
    naam, voertuig`,
  make: `car make, car brand, vehicle make, automaker, car manufacturer, Marke, Automarke,
    Fahrzeugmarke, Fahrzeughersteller, marque, constructeur, marca, marca del coche, montadora,
    marca do carro, casa automobilistica, marca auto, merk, automerk`,
  manufacturer: `brand, maker, mfr, mfg, diecast brand, toy brand, model brand, model maker,
    diecast manufacturer, model manufacturer, producer, company, Hersteller, Modellhersteller,
    Fabrikat, fabricant, fabricante, produttore, fabbricante, fabrikant, producent`,
  scale: "Maßstab, échelle, escala, scala, schaal",
  model: "car model, vehicle model, Modell, Typ, modèle, modelo, modello",
  year: `model year, car year, vehicle year, yr, Jahr, Baujahr, Modelljahr, année, année du modèle,
    millésime, año, año del modelo, ano do modelo, anno, anno del modello, jaar, bouwjaar`,
  releaseYear: `released, release, year released, year of release, issue year, Erscheinungsjahr,
    Ausgabejahr, année de sortie, année d'édition, año de lanzamiento, lanzamiento, lançamento,
    ano de lançamento, anno di uscita, jaar van uitgave, uitgavejaar`,
  series: "line, set, series name, Serie, Reihe, gamme, colección, coleção, collana, reeks",
  castingName: "casting, Gussform, moule, molde, stampo, gietvorm",
  color: `colour, main color, main colour, body color, body colour, primary color, primary colour,
    paint, Farbe, couleur, coloris, color principal, cor, cor principal, colore, kleur`,
  condition: `cond, grade, Zustand, état, estado, condición, condição, conservação, condizione,
    condizioni, stato, staat, conditie`,
  packaging: `package, packing, carded, loose, boxed, Verpackung, OVP, emballage, conditionnement,
    embalaje, empaque, embalagem, confezione, verpakking, box, in box, boîte, caja, caixa, scatola,
    doos`,
  state: `owned, own, have, in collection, wishlist, wanted, sold, Besitz, vorhanden, Wunschliste,
    verkauft, statut, possédé, vendu, estado, tengo, vendido, situação, tenho, stato, posseduto,
    venduto, in bezit, verkocht`,
  quantity: `qty, count, copies, pieces, pcs, Anzahl, Menge, Stück, Stückzahl, quantité, qté,
    cantidad, unidades, quantidade, qtd, qtde, quantità, qtà, aantal`,
  purchasePrice: `price, paid, price paid, paid price, amount paid, cost, buy price, bought for,
    unit price, price each, cost each, EK, Stückpreis, precio compra, prix achat, prezzo acquisto,
    Preis, Kaufpreis, Einkaufspreis, bezahlt, prix, prix d'achat, prix payé, coût,
    precio, precio de compra, precio pagado, coste, costo, preço, preço de compra, preço pago,
    valor pago, custo, prezzo, prezzo d'acquisto, prezzo di acquisto, prezzo pagato, prijs,
    aankoopprijs, aanschafprijs, betaald`,
  currentValue: `value each,
    value, worth, market value, estimated value, est value, estimate, Wert, Marktwert,
    Zeitwert, Schätzwert, aktueller Wert, valeur, valeur actuelle, valeur estimée, cote, valor,
    valor actual, valor atual, valor estimado, valor de mercado, valore, valore attuale,
    quotazione, waarde, huidige waarde`,
  askingPrice: `asking, list price, selling price, Verkaufspreis, Angebotspreis, prix demandé,
    prix de vente, precio de venta, preço de venda, prezzo richiesto, prezzo di vendita,
    vraagprijs`,
  currency: "Währung, devise, monnaie, moneda, divisa, moeda, valuta, munteenheid",
  purchaseDate: `date, bought, bought on, date bought, purchased, purchased on, date purchased,
    date of purchase, acquired, date acquired, Datum, Kaufdatum, gekauft am, date d'achat,
    acheté le, fecha, fecha de compra, data, data de compra, data da compra, data d'acquisto,
    data di acquisto, aankoopdatum, gekocht op, gekauft, date achat, fecha compra, data compra,
    data acquisto, gekocht`,
  itemNumber: `item no, item num, toy number, toy num, toy no, sku, code, product code, item code,
    part number, model number, model no, catalog number, catalogue number, ref, reference,
    Artikelnummer, Art.-Nr., Artikel-Nr., Bestellnummer, referencia, código, codice,
    codice articolo, riferimento, referentie`,
  chaseKind: "chase kind, chase type, treasure hunt, super treasure hunt, TH, STH, rarity",
  variation: "variant, version, Variante, Ausführung, variación, variação, versione, uitvoering",
  storagePlace: `location, storage, storage location, stored, shelf, Lagerort, Standort,
    emplacement, rangement, ubicación, localização, local, posizione, ubicazione, locatie,
    opslagplaats`,
  albums: "album, Alben, álbumes, álbuns",
  forSale: "zu verkaufen, à vendre, en venta, à venda, in vendita, te koop",
  openToTrades: "for trade, Tausch, à échanger, intercambio, troca, scambio, te ruil",
  private: "privat, privé, privado, privato",
  privateNote: `note, notes, private notes, comment, comments, remark, remarks, Notiz, Notizen,
    Bemerkung, Bemerkungen, Anmerkungen, Kommentar, remarque, remarques, commentaire, commentaires,
    nota, notas, observaciones, comentarios, observações, obs, commenti, osservazioni, notitie,
    notities, opmerking, opmerkingen`,
};

export const NAME_FIELDS: ColumnUse[] = ["name", "model", "castingName"];

const MAX_TITLE_LENGTH = 80;

const fieldsByTitle = new Map<string, SheetField[]>();
for (const field of SHEET_FIELDS) {
  for (const title of [SHEET_FIELD_LABELS[field], ...(TITLES[field]?.split(",") ?? [])]) {
    fieldsByTitle.set(nameKey(title), [...(fieldsByTitle.get(nameKey(title)) ?? []), field]);
  }
}

const UNIT = /[([].*?[)\]]|(?:\bin )?(?:\p{Sc}|(?<![a-z])(?:usd|eur|gbp|chf|cad|aud|brl|jpy)\b)/giu;

/** The fields that a column's title may mean. "Price (€)" and "Notes/Theme" go by their start. */
export function fieldsTitled(title: string): SheetField[] {
  if (title.length > MAX_TITLE_LENGTH) return [];
  const spelled = title.normalize("NFKC").replace(/(?<=\S\s?)#/, " number");
  const bare = spelled.replace(UNIT, "");
  const [firstPart = ""] = bare.split("/");
  const key = [spelled, bare, firstPart].map(nameKey).find((key) => fieldsByTitle.has(key));
  return fieldsByTitle.get(key ?? "") ?? [];
}

export function countKnownTitles(cells: string[]): number {
  return new Set(cells.flatMap((cell) => (cell && fieldsTitled(cell)[0]) || [])).size;
}
