import Papa from 'papaparse';
import type { Work } from '../../../utils/work';
import type { Header } from './header';

const SHORTEST_PART = 256;
const USUAL_PART = 32 * 1024;
const LONGEST_ROW = 4 * 1024 * 1024;

function lineEnd(text: string, from: number): number {
  const at = text.indexOf('\n', from);
  return at < 0 ? text.length : at + 1;
}

/** The rows up to the first whose quotation marks are at fault. */
function parsePart(part: string, delimiter: string, rows: string[][]) {
  let parsed = 0;
  let fault: Papa.ParseError['code'] | undefined;
  // The parser drops a byte-order mark, and would then count from after it.
  Papa.parse<string[]>(part.replace(/^\ufeff/, ' '), {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }, parser) {
      fault = errors[0]?.code;
      if (fault) {
        parser.abort();
      } else {
        parsed = meta.cursor;
        if (data.some(cell => cell.trim())) {
          rows.push(data);
        }
      }
    },
  });
  return { parsed: fault ? parsed : part.length, fault };
}

function bodyOf(file: string, { delimiter, labels, end }: Header): string {
  const body = file.slice(end).replace(/\r\n?/g, '\n');
  // In `a, "b, c"` the space would hide the quotation mark from the parser.
  return labels[1]?.startsWith(' ')
    ? body.replace(
        new RegExp(`[${delimiter}] (?="(?:"")*[^"])`, 'g'),
        delimiter,
      )
    : body;
}

/** The rows below the header that are not empty, parsed a part at a time. */
export function* parseRows(file: string, header: Header): Work<string[][]> {
  const { delimiter } = header;
  const body = bodyOf(file, header);
  const rows: string[][] = [];
  let length = USUAL_PART;
  for (let start = 0; start < body.length; ) {
    const end = lineEnd(body, start + length);
    const { parsed, fault } = parsePart(
      body.slice(start, end),
      delimiter,
      rows,
    );
    start += parsed;
    if (!fault) {
      length = Math.min(2 * length, USUAL_PART);
    } else if (
      fault === 'MissingQuotes' &&
      end < body.length &&
      end - start < LONGEST_ROW
    ) {
      length = Math.max(length, 2 * (end - start));
    } else {
      // A stray quotation mark is taken as text, or it would swallow the rows after it.
      const line = body.slice(start, lineEnd(body, start));
      rows.push(line.split(delimiter));
      start += line.length;
      length = SHORTEST_PART;
    }
    yield start / body.length / 2;
  }
  return rows;
}
