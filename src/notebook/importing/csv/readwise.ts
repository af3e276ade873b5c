import type { Reader } from '../shelf';
import { keyword } from './columns';
import type { Header } from './header';
import { bookOfRow, quoteOfRow } from './rowContent';
import { eachRow, type Sheet } from './sheet';

const OWN_COLUMNS = ['locationtype', 'amazonbookid', 'highlightedat', 'url'];
const HEADING_TAG = /^\.?h[1-3]$/i;
const HEADING_NOTE = /^\.h[1-3]$/i;
const DISCARD = /^discard$/i;
const FAVORITE = /^favorite$/i;

export const isReadwise = ({ names }: Header) =>
  names.includes('highlight') && OWN_COLUMNS.some(name => names.includes(name));

export const readReadwise: Reader<Sheet> = (sheet, shelf) =>
  eachRow(sheet, shelf, row => {
    const isOnPage = keyword(row.line('locationType')) === 'page';
    const quote = quoteOfRow(row, isOnPage ? 'location' : 'page');
    const isTagged = (tag: RegExp) => quote?.tags?.some(name => tag.test(name));
    if (!quote) {
      row.skip('empty');
    } else if (isTagged(DISCARD)) {
      row.skip('discarded', quote.text);
    } else if (isTagged(HEADING_TAG) || HEADING_NOTE.test(row.line('note'))) {
      row.skip('heading', quote.text);
    } else {
      shelf.book(bookOfRow(row)).quotes.push({
        ...quote,
        favorite: isTagged(FAVORITE) || quote.favorite,
        tags: quote.tags?.filter(name => !FAVORITE.test(name)),
      });
    }
  });
