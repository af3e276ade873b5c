import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { slugFromSecret } from '../../contract/slug';
import { splitSnapshot } from '../library/parts';
import { ShareRefusal } from '../refusal';
import type { Settings } from '../settings';
import { saveCover } from '../store/covers';
import { deleteLink } from '../store/links';
import { publish } from '../store/publish';
import type { Db } from '../store/tables';
import { answerFailedWrite } from './failures';
import { createIntake } from './intake';
import { parseCover } from './parseCover';
import { parseSnapshot } from './parseSnapshot';
import { createTurns } from './turns';

type LinkRoute = { Params: { slug: string } };
type CoverRoute = { Params: { slug: string; hash: string } };

async function requireOwner({ headers, params }: FastifyRequest<LinkRoute>) {
  const secret = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!secret) {
    throw new ShareRefusal({ error: 'unauthorized' });
  }
  if (slugFromSecret(secret) !== params.slug) {
    throw new ShareRefusal({ error: 'forbidden' });
  }
}

/** What a link's owner calls. */
export async function writeRoutes(
  app: FastifyInstance,
  { db, settings }: { db: Db; settings: Settings },
) {
  const withBody = createIntake(settings.stalledUploadMs);
  const inTurn = createTurns();

  await app.register(rateLimit, {
    global: false,
    max: settings.writesPerMinute,
    timeWindow: 60_000,
    errorResponseBuilder: () => new ShareRefusal({ error: 'too-frequent' }),
  });
  app.addHook('onRequest', app.rateLimit());
  app.addHook<LinkRoute>('onRequest', requireOwner);
  app.addHook('onResponse', async ({ log, method, routeOptions }, reply) => {
    const { statusCode: status, elapsedTime } = reply;
    const ms = Math.round(elapsedTime);
    log.info({ method, route: routeOptions.url, status, ms }, 'write');
  });
  app.setErrorHandler(answerFailedWrite);
  // The intake reads each body, whatever its content type.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));

  app.put<LinkRoute>('/shares/:slug', request =>
    withBody(request.raw, 'snapshotBytes', body =>
      inTurn(body, async () => {
        const publication = await splitSnapshot(parseSnapshot(request, body));
        await publish(db, request.params.slug, publication);
        return { revision: publication.revision };
      }),
    ),
  );

  app.put<CoverRoute>('/shares/:slug/covers/:hash', ({ raw, params }) =>
    withBody(raw, 'coverBytes', async body => {
      await saveCover(db, params.slug, parseCover(params.hash, body));
      return { hash: params.hash };
    }),
  );

  app.delete<LinkRoute>('/shares/:slug', async (request, reply) => {
    await deleteLink(db, request.params.slug);
    return reply.code(204).send();
  });
}
