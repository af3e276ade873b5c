import { readableAuthors } from './authors';

export interface CitedText {
  text: string;
  title?: string;
  author?: string;
  page?: string;
}

type Citation = Omit<CitedText, 'text'>;

/** Only the end is searched, so that a long text costs no more than a short one. */
const LONGEST_CITATION = 700;

const EXCERPT =
  '(?:Excerpt [Ff]rom|(?:Fragmento|Pasaje|Extracto|Trecho|Excerto) de)';
const BY = '(?:by|de|por)';
const ADVERT =
  '(?:\\s*https?://\\S+)?(?:\\n+(?=.*(?:https?://|copyright|derechos de autor|direitos (?:autorais|de autor)|Kindle|Kobo|Google Play)).+)*';

const atEnd = (citation: string) => new RegExp(`${citation}${ADVERT}$`);

const titleThenAuthor = ([, title, author]: string[]) => ({ title, author });

/** "Author. Title (p. 12). Publisher", where initials have full stops of their own. */
function readKindleReference(reference: string): Citation {
  const [, author, rest = reference] =
    /^(.+?) \([\d-]{4,}\S*\)\. (.+)$/.exec(reference) ??
    /^(.+?(?:[ .]\p{Lu}\.(?=\.? (?!\p{Lu}\.))|[^\s.]{2}(?=\. )))\.? (.+)$/u.exec(
      reference,
    ) ??
    [];
  const place = / \((?:(?:pp?|págs?)\. ?([^)]+)|[^()]*Kindle[^()]*\d)\)/.exec(
    rest,
  );
  return {
    title: place
      ? rest.slice(0, place.index)
      : rest.replace(/(\S{4}| )\. [^.]*$/, '$1'),
    author,
    page: place?.[1],
  };
}

/** In "Cien años de soledad de Miguel de Unamuno", the author starts at the last "de" before a full name. */
function readTitleByAuthor(line: string): Citation {
  const parts =
    /^(.+),? by (.+)$/.exec(line) ??
    /^(.+) (?:de|por) (\p{Lu}\S* .+)$/u.exec(line) ??
    /^(.+) (?:de|por) (.+)$/.exec(line);
  return parts ? titleThenAuthor(parts) : { title: line };
}

const STYLES: [RegExp, (parts: string[]) => Citation][] = [
  // Apple Books, today and as iBooks.
  [
    atEnd(
      `\\n${EXCERPT}:?\\n+(.+)(?:\\n(?!http|.*(?:copyright|derechos|direitos))(.+))?`,
    ),
    titleThenAuthor,
  ],
  [
    atEnd(
      `\\n${EXCERPT}: (.+?)\\. [“"«](.+?)\\.?[”"»]\\.? (?:i|Apple )Books\\.?`,
    ),
    ([, author, title]) => ({ title, author }),
  ],
  // Kindle, when copying.
  [
    atEnd(
      '\\n(.+?)[. ]+(?:Kindle Edition|Edición (?:de )?Kindle|Edição (?:do )?Kindle|\\(Function\\)\\. Kindle Edition)\\.?',
    ),
    ([, reference]) => readKindleReference(reference!),
  ],
  // Kindle and Play Books, when sharing.
  [
    atEnd(
      `(?:\\s\\(|\\n|\\s[-–—] )(?:[Ff]rom|[Dd]e|[Dd]o livro) [“"«](.+)[”"»],?(?: ${BY} ([^\\n]+?))?\\)?\\.?`,
    ),
    titleThenAuthor,
  ],
  // Kindle and Kobo, when sharing. With no link after it, a dash is a line of dialogue.
  [
    atEnd(`\\n(?:${EXCERPT}:? |[-–—―] ?(?=.+\\n+.*(?:https?://|Kobo)))(.+)`),
    ([, line]) => readTitleByAuthor(line!),
  ],
];

/** The marks that an e-reader puts around what it shares, unless they belong to speech within it. */
const WRAPPED = /^(?:“((?:[^“”]|“[^“”]*”)*)”|"([^"]*)"|«([^«»]*)»),?$/;
const unwrap = (text: string) => text.trim().replace(WRAPPED, '$1$2$3');

/** Takes an e-reader's citation off the end of a text whose lines are trimmed. */
export function splitCitation(text: string): CitedText {
  const start = Math.max(0, text.length - LONGEST_CITATION);
  for (const [pattern, read] of STYLES) {
    const parts = pattern.exec(text.slice(start));
    if (parts) {
      const { title = '', author, page } = read(parts);
      return {
        text: unwrap(text.slice(0, start + parts.index)),
        title: unwrap(title).replace(/,$/, '') || undefined,
        author: readableAuthors(author),
        page,
      };
    }
  }
  return { text };
}
