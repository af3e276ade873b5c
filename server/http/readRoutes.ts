import type { FastifyInstance } from 'fastify';
import { HASH_PATTERN } from '../../contract/hash';
import { SLUG_PATTERN } from '../../contract/slug';
import type { PageName } from '../library/view';
import { ASSETS_PATH, type Assets } from '../page/assets';
import { findShownCover, isCoverShown } from '../store/covers';
import { ping } from '../store/database';
import type { Db } from '../store/tables';
import { RETRY_SOON } from './failures';
import type { Notices } from './notices';
import { createPageCache } from './pageCache';
import { recipientLanguages } from './preferences';
import {
  browserHolds,
  prepareBytes,
  answerWith,
  answerUnchanged,
} from './prepared';

type PageRoute = { Params: { slug: string }; Querystring: { page?: unknown } };
type CoverRoute = { Params: { slug: string; hash: string } };
type AssetRoute = { Params: { name: string } };

function pageNamed(asked: unknown): PageName {
  return asked === 'index'
    ? asked
    : Math.max(1, Math.floor(Number(asked)) || 1);
}

/** What a recipient's browser calls. */
export async function readRoutes(
  app: FastifyInstance,
  { db, assets, notices }: { db: Db; assets: Assets; notices: Notices },
) {
  const findPage = createPageCache(db, assets);

  app.get<PageRoute>('/shares/:slug', async (request, reply) => {
    const { slug } = request.params;
    const page = pageNamed(request.query.page);
    const [language] = recipientLanguages(request);
    const found =
      SLUG_PATTERN.test(slug) && (await findPage({ slug, page, language }));
    return found ? answerWith(reply, found) : notices.notFound(reply);
  });

  app.get<CoverRoute>('/shares/:slug/covers/:hash', async (request, reply) => {
    const { slug, hash } = request.params;
    if (!SLUG_PATTERN.test(slug) || !HASH_PATTERN.test(hash)) {
      return notices.notFound(reply);
    }
    if (browserHolds(request, hash) && (await isCoverShown(db, slug, hash))) {
      return answerUnchanged(reply, hash);
    }
    const cover = await findShownCover(db, slug, hash);
    return cover
      ? answerWith(reply, prepareBytes(cover.mediaType, cover.image, hash))
      : notices.notFound(reply);
  });

  app.get<AssetRoute>(`${ASSETS_PATH}/:name`, async (request, reply) => {
    const file = assets.files.get(request.params.name);
    if (!file) {
      return notices.notFound(reply);
    }
    reply.header('cache-control', 'public, max-age=31536000, immutable');
    return answerWith(reply, file);
  });

  app.get('/health', async (_request, reply) => {
    try {
      await ping(db);
      return { status: 'ok' };
    } catch {
      return reply.code(503).headers(RETRY_SOON).send({ error: 'unavailable' });
    }
  });
}
