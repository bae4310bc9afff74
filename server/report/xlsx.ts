import excel, { type Row, type Style, type Workbook, type Worksheet } from 'exceljs';

import { shortId } from '@/lib/domain/people/patient';

import type { Report } from '.';
import { xlsxText } from '../spreadsheet';
import {
  CAUTIONS_HEADING,
  cautionsOf,
  DEVICE_HEADINGS,
  METHOD,
  METHOD_HEADING,
  sectionsOf,
  subtitlesOf,
  TITLE,
} from './wording';

type Cells = (string | number | Date)[];
type Look = Partial<Style> & { font: { size: number } };

const A4 = 9;
const FONT = { name: 'Calibri', family: 2, size: 11 };
const LINE_SPACING = 1.5;
const GAP_POINTS = 8;

const LOOKS = {
  title: { font: { ...FONT, size: 16, bold: true } },
  period: { font: { ...FONT, size: 12, bold: true } },
  heading: {
    font: { ...FONT, bold: true },
    fill: { type: 'pattern', pattern: 'solid', fgColor: { argb: 'FFE3E7EA' } },
    border: { bottom: { style: 'thin' } },
  },
  line: { font: FONT, border: { bottom: { style: 'thin', color: { argb: 'FFD0D0D0' } } } },
  noteHeading: { font: { ...FONT, bold: true } },
  note: { font: { ...FONT, size: 10 } },
} satisfies Record<string, Look>;

/** Spreadsheets don't always fit a row to its wrapped text, and then print only its first line. */
function heightFor(text: string, width: number, { font }: Look): number {
  return Math.ceil((text.length * font.size) / (width * FONT.size)) * font.size * LINE_SPACING;
}

function addRow(sheet: Worksheet, cells: Cells, look: Look): Row {
  const row = sheet.addRow(cells.map((cell) => (typeof cell === 'string' ? xlsxText(cell) : cell)));
  row.eachCell((cell, column) => {
    cell.style = {
      ...look,
      alignment: { vertical: 'top', horizontal: column === 1 ? 'left' : 'right', wrapText: true },
    };
    if (typeof cell.value !== 'string') cell.numFmt = cell.value instanceof Date ? 'yyyy-mm-dd' : '#,##0';
  });
  row.height = heightFor(String(cells[0]), sheet.getColumn(1).width ?? 1, look);
  return row;
}

function addParagraph(sheet: Worksheet, text: string, look: Look): void {
  const row = addRow(sheet, [text], look);
  sheet.mergeCells(row.number, 1, row.number, sheet.columns.length);
  const pageWidth = sheet.columns.reduce((sum, { width = 0 }) => sum + width, 0);
  row.height = heightFor(text, pageWidth, look);
}

function addGap(sheet: Worksheet): void {
  sheet.addRow([]).height = GAP_POINTS;
}

function addTable(sheet: Worksheet, headings: string[], rows: Cells[]): void {
  addGap(sheet);
  addRow(sheet, headings, LOOKS.heading);
  for (const row of rows) addRow(sheet, row, LOOKS.line);
}

function addNotes(sheet: Worksheet, heading: string, notes: string[]): void {
  addGap(sheet);
  addParagraph(sheet, heading, LOOKS.noteHeading);
  for (const note of notes) addParagraph(sheet, note, LOOKS.note);
}

/** It prints one page wide, with the title and the period on every page. */
function addSheet(workbook: Workbook, title: string, widths: number[], report: Report): Worksheet {
  const margins = { left: 0.7, right: 0.7, top: 0.6, bottom: 0.7, header: 0.3, footer: 0.3 };
  const sheet = workbook.addWorksheet(title, {
    views: [{ showGridLines: false }],
    pageSetup: {
      paperSize: A4,
      fitToPage: true,
      fitToHeight: 0,
      horizontalCentered: true,
      printTitlesRow: '1:3',
      margins,
    },
    headerFooter: { oddFooter: '&RPage &P of &N' },
  });
  sheet.columns = widths.map((width) => ({ width }));
  const [period, details] = subtitlesOf(report);
  addParagraph(sheet, title, LOOKS.title);
  addParagraph(sheet, period, LOOKS.period);
  addParagraph(sheet, details, LOOKS.note);
  return sheet;
}

function addFigures(workbook: Workbook, report: Report): void {
  const sheet = addSheet(workbook, TITLE, [62, 13, 13], report);
  for (const { headings, rows } of sectionsOf(report)) addTable(sheet, headings, rows);
  addNotes(sheet, CAUTIONS_HEADING, cautionsOf(report));
  addNotes(sheet, METHOD_HEADING, METHOD);
}

/** With no e-mails of staff, since the file leaves the office. */
function addDevices(workbook: Workbook, report: Report): void {
  const sheet = addSheet(workbook, 'Phones that may hold visits', [24, 16, 16, 16, 16], report);
  const rows = report.phones.map(({ deviceId, lastContact, daysSilent, waiting, drafts }) => [
    shortId(deviceId),
    new Date(lastContact),
    daysSilent,
    waiting,
    drafts ?? 'Not known',
  ]);
  addTable(sheet, DEVICE_HEADINGS, rows);
  addGap(sheet);
  addParagraph(sheet, 'Unsent records and drafts are as each phone reported them at its last contact.', LOOKS.note);
}

export async function asXlsx(report: Report): Promise<Buffer> {
  const workbook = new excel.Workbook();
  workbook.creator = workbook.lastModifiedBy = 'Offline Patient Registration';
  addFigures(workbook, report);
  if (report.phones.length > 0) addDevices(workbook, report);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}
