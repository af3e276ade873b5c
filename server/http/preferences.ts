import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import Negotiator from 'negotiator';
import { LANGUAGES, type Language } from '../../contract/vocabulary';

/** Browsers send the same few headers over and over, so each is parsed once. */
function headerReader<Choice>(
  name: 'accept-encoding' | 'accept-language',
  choices: (negotiator: Negotiator) => Choice[],
) {
  const parsed = new LRUCache<string, Choice[]>({
    max: 200,
    memoMethod: value =>
      choices(new Negotiator({ headers: { [name]: value } })),
  });
  return (request: FastifyRequest) => parsed.memo(request.headers[name] ?? '');
}

export const acceptedEncodings = headerReader('accept-encoding', negotiator =>
  negotiator.encodings(),
);

/** Those of the browser's languages that the page speaks, best first. A wildcard chooses none. */
export const recipientLanguages = headerReader('accept-language', negotiator =>
  negotiator
    .languages()
    .map(tag => tag.toLowerCase().split('-')[0] as Language)
    .filter(language => LANGUAGES.includes(language)),
);
