import { z } from 'zod';
import { type DayHours, readDayHours } from '../hours';

/** What is wrong with a cell, worded to follow its column's name. */
export class BadCell extends Error {
  constructor(
    cause: string,
    readonly column?: string,
  ) {
    super(cause);
  }
}

export type CellReader<Value> = (cell: string) => Value;

const MAX_TEXT = 200;
const MAX_URL = 2_000;
const MAX_LIST = 50;

// A spreadsheet runs a cell that starts so, unless an apostrophe comes first.
const FORMULA = /^'*\s*[=+\-@＝＋－＠]/;

export function guardFormula(cell: string): string {
  return FORMULA.test(cell) ? `'${cell}` : cell;
}

/** The cell without stray spaces or an export's formula guard, its Hangul composed. */
export function tidy(cell: string): string {
  const neat = cell.replaceAll('\u200b', '').replace(/\s+/g, ' ').trim().normalize('NFC');
  return neat.startsWith("'") && FORMULA.test(neat) ? neat.slice(1) : neat;
}

/** The form in which names are compared. */
export function fold(name: string): string {
  return tidy(name).toLowerCase();
}

/** Safe to print: short, with control characters escaped. */
export function quoted(cell: string): string {
  return JSON.stringify(cell.length > 60 ? `${cell.slice(0, 60)}…` : cell);
}

/** A Korean keyboard also types full-width letters and digits. */
function plain(cell: string): string {
  return cell.normalize('NFKC').toLowerCase();
}

export function refuse(cell: string, expected: string): never {
  if (/^[\d.,]+e[+-]?\d+$/i.test(cell)) {
    throw new BadCell(
      `${quoted(cell)} is in scientific notation, which may be rounded. Format the column as a plain number`,
    );
  }
  throw new BadCell(cell ? `${quoted(cell)} is not ${expected}` : `is empty; expected ${expected}`);
}

export const text: CellReader<string> = (cell) => {
  if (cell === '') throw new BadCell('is empty');
  if (cell.length > MAX_TEXT) throw new BadCell(`is longer than ${MAX_TEXT} characters`);
  if (/[\p{Cc}\ufffd]/u.test(cell)) throw new BadCell(`${quoted(cell)} has a garbled character`);
  return cell;
};

export function oneOf<Choice extends string>(choices: readonly Choice[]): CellReader<Choice> {
  return (cell) =>
    choices.find((choice) => choice === plain(cell)) ?? refuse(cell, choices.join(' or '));
}

export function listOf<Item>(item: CellReader<Item>, most = MAX_LIST): CellReader<Item[]> {
  return (cell) => {
    const parts = cell.split('|').map((part) => part.trim());
    const items = [...new Set(parts.filter(Boolean).map(item))];
    if (items.length > most) throw new BadCell(`lists more than ${most} items`);
    return items;
  };
}

export const yesOrNo: CellReader<boolean> = (cell) => {
  if (/^(y|yes|t|true|1|예|네)$/.test(plain(cell))) return true;
  if (/^(n|no|f|false|0|아니오|아니요)$/.test(plain(cell))) return false;
  return refuse(cell, 'yes or no (Y, N, TRUE, FALSE, 1 or 0)');
};

const guid = z.guid();

export const uuid: CellReader<string> = (cell) =>
  guid.safeParse(cell).success ? cell.toLowerCase() : refuse(cell, 'an id as an export writes it');

export function won(least: number, most: number): CellReader<number> {
  return (cell) => {
    // Korean Windows saves the won sign as a backslash.
    const amount = plain(cell).replace(/^([₩\\]|krw) ?| ?([원₩]|krw|won)$/g, '');
    // There are no fractions of a won, so three digits after any separator are thousands.
    const [, digits] = /^(\d+|[1-9]\d{0,2}(?:[,.' ]\d{3})+)(?:[.,]00?)?$/.exec(amount) ?? [];
    const value = Number(digits?.replace(/\D/g, ''));
    return value >= least && value <= most
      ? value
      : refuse(cell, `a whole amount of won from ${least} to ${most.toLocaleString('en')}`);
  };
}

export const months: CellReader<number> = (cell) =>
  Number(
    /^0?([136])(?:[.,]0+)? ?(?:개월|months?)?$/.exec(plain(cell))?.[1] ?? refuse(cell, '1, 3 or 6'),
  );

export const degrees: CellReader<number> = (cell) => {
  if (/^[+-]?\d+([.,]\d+)?°?$/.test(plain(cell))) {
    return Number.parseFloat(plain(cell).replace(',', '.'));
  }
  return refuse(cell, 'a WGS84 coordinate in decimal degrees, such as 37.5665');
};

export const dayHours: CellReader<DayHours> = (cell) =>
  (cell.length <= MAX_TEXT ? readDayHours(cell) : null) ??
  refuse(cell, 'hours such as 06:00-23:00, 06:00-12:00|14:00-22:00 or closed');

export const photo: CellReader<string> = (cell) =>
  /^(https?:\/\/|\/(?![/\\]))[^\p{Cc}]+$/iu.test(cell) && cell.length <= MAX_URL
    ? cell
    : refuse(cell, 'a web address that starts with https://');
