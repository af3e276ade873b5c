import type { FastifyReply, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { LANGUAGES, type Language } from '../../contract/vocabulary';
import type { Assets } from '../page/assets';
import { renderNotice } from '../page/render';
import type { NoticeName } from '../page/words/en';
import { RETRY_SOON } from './failures';
import { prepareText, sendPrepared, type Prepared } from './prepared';

export type Notices = Awaited<ReturnType<typeof prepareNotices>>;

/** The first of the browser's languages that the page speaks. A wildcard chooses none. */
export function recipientLanguage(request: FastifyRequest) {
  return new Negotiator(request)
    .languages()
    .map(tag => tag.toLowerCase().split('-')[0] as Language)
    .find(language => LANGUAGES.includes(language));
}

/** The pages that tell nothing of any link, not even its language. */
export async function prepareNotices(assets: Assets) {
  async function prepare(name: NoticeName, status: number, headers = {}) {
    const pages = {} as Record<Language, Prepared>;
    for (const language of LANGUAGES) {
      const html = renderNotice(name, { language, assets });
      pages[language] = await prepareText('text/html', html);
    }
    return (reply: FastifyReply) =>
      sendPrepared(
        reply.code(status).headers(headers),
        pages[recipientLanguage(reply.request) ?? 'en'],
      );
  }

  return {
    notFound: await prepare('notFound', 404),
    unavailable: await prepare('unavailable', 503, RETRY_SOON),
  };
}
