import Fastify, {
  LogController,
  type FastifyInstance,
  type FastifyReply,
} from 'fastify';
import { loadAssets } from '../page/assets';
import type { Settings } from '../settings';
import type { Database } from '../store/database';
import { logFailure } from './failures';
import { prepareNotices } from './notices';
import { readRoutes } from './readRoutes';
import { writeRoutes } from './writeRoutes';

const HEADERS = {
  'content-security-policy':
    "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex',
  'x-content-type-options': 'nosniff',
  'cache-control': 'private, no-cache',
  vary: 'Accept-Encoding, Accept-Language',
};

export async function createApp(
  database: Database,
  settings: Settings,
): Promise<FastifyInstance> {
  const assets = await loadAssets();
  const notices = await prepareNotices(assets);
  const app = Fastify({
    logger: { level: settings.logLevel },
    // Those lines hold the address, and so the slug.
    logController: new LogController({ disableRequestLogging: true }),
    // With no such lines, a request needs no logger of its own.
    childLoggerFactory: logger => logger,
    trustProxy: settings.trustedProxies,
    http: { headersTimeout: 10_000, connectionsCheckingInterval: 1_000 },
    connectionTimeout: 60_000,
    requestTimeout: 30 * 60_000,
    return503OnClosing: false,
    routerOptions: { ignoreTrailingSlash: true },
    frameworkErrors: (_error, _request, reply: FastifyReply) => {
      reply.send(notices.notFound(reply.headers(HEADERS)));
    },
    // By default Fastify would mend a snapshot, where it must refuse it.
    ajv: { customOptions: { coerceTypes: false, removeAdditional: false } },
  });

  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(HEADERS);
    done();
  });
  app.setNotFoundHandler(async (_request, reply) => notices.notFound(reply));
  app.setErrorHandler(async (error, request, reply) => {
    if (request.is404) {
      return notices.notFound(reply);
    }
    logFailure(request.log, error);
    return notices.unavailable(reply);
  });
  app.removeAllContentTypeParsers();
  app.register(readRoutes, { db: database.reads, assets, notices });
  app.register(writeRoutes, { db: database.writes, settings });
  return app;
}
