import removeMarkdown from 'remove-markdown';
import { TEXT_FIELDS } from '../../contract/textFields';

export type Description = string | { type: string; value: string };

/** Below a rule, editors list the collections and sequels of a work. */
const FOOTER = /\n *(?:-{3,}|_{3,}) *\n[^]*$/;
const LINK_DEFINITIONS = /^ *\[[^\]\n]+\]: *\S+.*$/gm;
const SOURCE_LINKS = /\(?\[source\] ?(?:\[\w+\]|\(\S*\))\)?/gi;

export function plainSynopsis(description?: Description): string | undefined {
  const markdown =
    typeof description === 'string' ? description : description?.value ?? '';
  const body = markdown
    .replace(/\r\n?/g, '\n')
    .trim()
    .replace(FOOTER, '')
    .replace(LINK_DEFINITIONS, '')
    .replace(SOURCE_LINKS, '');
  const text = removeMarkdown(body)
    .replace(/\n\s*\n/g, '\n\n')
    .trim();
  return withinLimit(text) || undefined;
}

function withinLimit(text: string): string {
  const { max } = TEXT_FIELDS.synopsis;
  const codePoints = Array.from(text);
  return codePoints.length > max
    ? `${codePoints.slice(0, max - 1).join('')}…`
    : text;
}
