import {
  COLORS,
  createFlow,
  FOOTER_BASELINE,
  HEIGHTS,
  PAGE,
  PAGE_RIGHT,
  PAGE_SIZE,
  TEXT,
  TOP,
  type Flow,
} from "./layout";
import { printLine, type Column } from "./printLine";

/** A table's columns by their titles. */
type Headings = Record<string, Column>;

export interface Pages {
  pdf: PDFKit.PDFDocument;
  /** Its headings are repeated on each new page. */
  startTable(headings: Headings): void;
  /** Rules off a row of the table, and gives its top. */
  addRow(height: number): number;
  /** Ends the table, and gives the top of the notes under it. */
  addNotes(): number;
}

/** Headings never stand alone at the foot of a page. */
function placeHeadings(flow: Flow): number {
  return flow.place(HEIGHTS.headings, HEIGHTS.headings + HEIGHTS.car);
}

/** A dry run. The first page is sent long before the last is made, and has to state the count. */
export function countPages(currencies: number, cars: number): number {
  const flow = createFlow();
  placeHeadings(flow);
  for (let row = 0; row < currencies; row++) flow.place(HEIGHTS.total);
  flow.place(HEIGHTS.notes);
  placeHeadings(flow);
  for (let row = 0; row < cars; row++) flow.place(HEIGHTS.car);
  return flow.page;
}

function printHeadings(pdf: PDFKit.PDFDocument, headings: Headings, top: number): void {
  pdf.rect(PAGE.left, top, PAGE.width, HEIGHTS.headings).fill(COLORS.fill);
  for (const [title, column] of Object.entries(headings)) {
    printLine(pdf, title, column, top + 13, TEXT.label);
  }
}

export function startPages(pdf: PDFKit.PDFDocument, footer: string, pageCount: number): Pages {
  let table: Headings | undefined;
  const flow = createFlow(addPage);

  function addPage(): void {
    const finished = pdf.page?.dictionary;
    pdf.addPage({ size: PAGE_SIZE });
    // Now written out. pdfkit keeps it to the end, for a list of pages that needs only its number.
    if (finished) finished.data = {} as typeof finished.data;
    printLine(pdf, footer, PAGE, FOOTER_BASELINE, TEXT.note);
    printLine(pdf, `Page ${flow.page} of ${pageCount}`, PAGE_RIGHT, FOOTER_BASELINE, TEXT.note);
    if (table) printHeadings(pdf, table, TOP - HEIGHTS.headings);
  }

  addPage();
  return {
    pdf,
    startTable(headings) {
      printHeadings(pdf, headings, placeHeadings(flow));
      table = headings;
    },
    addRow(height) {
      const top = flow.place(height);
      pdf.rect(PAGE.left, top + height, PAGE.width, 1).fill(COLORS.rule);
      return top;
    },
    addNotes() {
      table = undefined;
      return flow.place(HEIGHTS.notes);
    },
  };
}
