import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { formatItemsCsv, type ExportedItem } from './items-csv.js';

function formatRow(item: Partial<ExportedItem>): Record<string, string> {
  return parse<Record<string, string>>(formatItemsCsv([item]), { columns: true, bom: true })[0];
}

describe('formatItemsCsv', () => {
  it('keeps commas, quotes and line breaks inside their cell', () => {
    const name = 'Jeans, "501"\nblue';

    expect(formatRow({ name }).Name).toBe(name);
  });

  it('joins a list into one cell', () => {
    expect(formatRow({ seasons: ['spring', 'autumn'] }).Seasons).toBe('spring, autumn');
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '\r=1'])('escapes the formula %j', (name) => {
    expect(formatRow({ name }).Name).toBe(`'${name}`);
  });

  it('escapes a formula at the start of a list', () => {
    expect(formatRow({ labels: ['=1+1', 'work'] }).Labels).toBe("'=1+1, work");
  });
});
