import { readableAuthors } from '../../capture/authors';
import { cleanLine } from '../clean';
import type { BookDetails } from '../content';

/** The author is in the last balanced pair of parentheses. Titles and authors have pairs of their own. */
export function readTitleLine(written: string): BookDetails {
  const line = cleanLine(written);
  let depth = 0;
  for (let at = line.length - 1; at > 0 && line.endsWith(')'); at--) {
    depth += Number(line[at] === ')') - Number(line[at] === '(');
    if (depth === 0) {
      return {
        title: line.slice(0, at).trim(),
        author: readableAuthors(line.slice(at + 1, -1)),
      };
    }
  }
  return { title: line };
}
