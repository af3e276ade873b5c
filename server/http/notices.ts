import type { FastifyReply } from 'fastify';
import { LANGUAGES, type Language } from '../../contract/vocabulary';
import type { Assets } from '../page/assets';
import { renderNotice } from '../page/render';
import type { NoticeName } from '../page/words/en';
import { RETRY_SOON } from './failures';
import { recipientLanguages } from './preferences';
import { prepareText, answerWith, type Prepared } from './prepared';

export type Notices = Awaited<ReturnType<typeof prepareNotices>>;

/** The pages that tell nothing of any link, not even its language. */
export async function prepareNotices(assets: Assets) {
  async function prepare(name: NoticeName, status: number, headers = {}) {
    const pages = {} as Record<Language, Prepared>;
    for (const language of LANGUAGES) {
      const html = renderNotice(name, { language, assets });
      pages[language] = await prepareText('text/html', html);
    }
    return (reply: FastifyReply) =>
      answerWith(
        reply.code(status).headers(headers),
        pages[recipientLanguages(reply.request)[0] ?? 'en'],
      );
  }

  return {
    notFound: await prepare('notFound', 404),
    unavailable: await prepare('unavailable', 503, RETRY_SOON),
  };
}
