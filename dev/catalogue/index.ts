import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type RequestListener,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { coverDesign, searchAnswer, workAnswer } from './answers';
import { drawCover } from './drawCover';

const COVER_PATH = /^\/(b\/id|archive)\/(\d+)-([SML])\.jpg$/;
const COVER_WIDTHS: Record<string, number> = { S: 40, M: 180, L: 400 };
const BLANK_GIF = Buffer.from(
  'R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7',
  'base64',
);

const drawn = new Map<string, Buffer>();

function sendJson(res: ServerResponse, status: number, body: object) {
  res.writeHead(status, { 'Content-Type': 'application/json' });
  res.end(JSON.stringify(body));
}

function sendSearch(res: ServerResponse, { searchParams }: URL) {
  const q = searchParams.get('q');
  if (q && (q.length < 3 || q.toLowerCase() === 'the')) {
    const problem = { type: 'value_error', loc: ['query', 'q'], input: q };
    sendJson(res, 422, { detail: [problem] });
  } else {
    sendJson(res, 200, searchAnswer(searchParams));
  }
}

function sendCover(res: ServerResponse, { pathname, searchParams }: URL) {
  const [, place, id, size] = COVER_PATH.exec(pathname)!;
  const design = coverDesign(Number(id));
  if (!design && searchParams.get('default') === 'false') {
    res.writeHead(404).end();
  } else if (!design) {
    res.writeHead(200, { 'Content-Type': 'image/gif' }).end(BLANK_GIF);
  } else if (place !== 'archive') {
    // Real covers redirect to archive.org. This address is relative, to work under any prefix.
    res.writeHead(302, { Location: `../../archive/${id}-${size}.jpg` }).end();
  } else {
    const image =
      drawn.get(pathname) ?? drawCover(design, COVER_WIDTHS[size!]!);
    drawn.set(pathname, image);
    res.writeHead(200, { 'Content-Type': 'image/jpeg' }).end(image);
  }
}

/** Stands in for both of Open Library's hosts. Mounted under a prefix, it expects `req.url` without it. */
export function handleCatalogue(req: IncomingMessage, res: ServerResponse) {
  const url = new URL(`http://localhost${req.url}`);
  res.setHeader('Access-Control-Allow-Origin', '*');
  if (url.pathname === '/search.json') {
    sendSearch(res, url);
  } else if (COVER_PATH.test(url.pathname)) {
    sendCover(res, url);
  } else {
    const key = url.pathname.replace(/\.json$/, '');
    const work = workAnswer(key);
    sendJson(res, work ? 200 : 404, work ?? { error: 'notfound', key });
  }
}

/** Serves the catalogue on a free port. A test can wrap `handleCatalogue` to make it fail. */
export async function startCatalogue(
  handle: RequestListener = handleCatalogue,
) {
  const requests: IncomingMessage[] = [];
  const server = createServer((req, res) => {
    requests.push(req);
    handle(req, res);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    addresses: { api: url, covers: url },
    requests,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
