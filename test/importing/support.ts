import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describeImport } from '../../dev/describeImport';
import { applyChange } from '../../src/notebook/change';
import { importChange, planImport } from '../../src/notebook/importing/plan';
import { readFile } from '../../src/notebook/importing/readFile';
import { EMPTY_NOTEBOOK } from '../../src/notebook/notebook';
import { runAtOnce } from '../../src/utils/work';
import { expectRulesHold } from '../support/invariants';
import { aContext } from '../support/rows';

export const SAMPLES = {
  'kindle-clippings.txt': 'kindle-clippings',
  'kindle-notebook.html': 'kindle-notebook',
  'readwise.csv': 'readwise',
  'koreader.json': 'koreader',
  'goodreads.csv': 'goodreads',
  'own-spreadsheet.csv': 'spreadsheet',
};

export const samplePath = name =>
  path.join(__dirname, '../fixtures/imports', name);
export const sample = name => readFileSync(samplePath(name), 'utf8');

export const read = (file, options?) =>
  runAtOnce(readFile(Buffer.from(file), options));
export const described = file => describeImport(Buffer.from(file));
export const quotesIn = file =>
  described(file).books.flatMap(book => book.quotes);
export const reasonsIn = file => read(file).skipped.map(({ reason }) => reason);

export function importInto(before, file) {
  const plan = runAtOnce(planImport(before, read(file), aContext()));
  const notebook = applyChange(
    before,
    runAtOnce(importChange(before, { plan }, aContext())),
  );
  expectRulesHold(notebook);
  return { plan, notebook };
}

export const imported = file => importInto(EMPTY_NOTEBOOK, file).notebook;

export const record = (details, text, titleLine = 'Emma (Austen, Jane)') =>
  `${titleLine}\r\n- ${details}\r\n\r\n${text}\r\n==========\r\n`;

const ADDED = 'Added on Monday, March 4, 2024 9:05:11 PM';
export const highlight = (place, text, titleLine?) =>
  record(`Your Highlight on Location ${place} | ${ADDED}`, text, titleLine);
export const note = (place, text) =>
  record(`Your Note on Location ${place} | ${ADDED}`, text);
