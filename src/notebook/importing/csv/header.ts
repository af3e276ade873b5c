import Papa from 'papaparse';
import { COLUMN_NAMES, keyword, type Column } from './columns';

export interface Header {
  delimiter: string;
  /** As written, and as keywords. */
  labels: string[];
  names: string[];
  columns: Partial<Record<Column, number>>;
  /** Where in the file its line ends. */
  end: number;
}

const DELIMITERS = [',', ';', '\t', '|'];
const MOST_LINES_ABOVE = 30;
const LONGEST_HEADER = 4000;

const NAMES_BY_COLUMN = Object.entries(COLUMN_NAMES).map(
  ([column, names]) => [column as Column, names.split(' ')] as const,
);

/** A line of one column has none, and counts as separated by commas. */
const delimitersOf = (line: string) =>
  DELIMITERS.filter(sign => sign === ',' || line.includes(sign));

function readHeader(line: string, delimiter: string, end: number): Header {
  const labels = Papa.parse<string[]>(line, { delimiter }).data[0] ?? [];
  const names = labels.map(keyword);
  const columns: Header['columns'] = {};
  for (const [column, known] of NAMES_BY_COLUMN) {
    const name = known.find(candidate => names.includes(candidate));
    if (name) {
      columns[column] = names.indexOf(name);
    }
  }
  return { delimiter, labels, names, columns, end };
}

/** Of the first lines, under each separator, the one that names the most columns. */
export function findHeader(head: string): Header | undefined {
  const nextLine = /[^\r\n]+/g;
  let best: Header | undefined;
  let mostNamed = 0;
  for (
    let index = 0, line;
    index <= MOST_LINES_ABOVE && (line = nextLine.exec(head));
    index++
  ) {
    const written = line[0].slice(0, LONGEST_HEADER);
    for (const delimiter of delimitersOf(written)) {
      const header = readHeader(written, delimiter, nextLine.lastIndex);
      const { text, title, author } = header.columns;
      const named = Object.keys(header.columns).length;
      // One known word is a header only at the very top. Further down it is just a word.
      const isHeader =
        named > 1
          ? (text ?? title ?? author) !== undefined
          : index === 0 && (text ?? title) !== undefined;
      if (isHeader && named > mostNamed) {
        best = header;
        mostNamed = named;
      }
    }
  }
  return best;
}
