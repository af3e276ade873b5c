import { once } from 'node:events';
import { request } from 'node:http';
import { connect, createServer } from 'node:net';
import { json } from 'node:stream/consumers';

/** A loopback relay to the database. Cutting it spares everyone else who uses that PostgreSQL. */
export async function relayTo(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let isCut = false;

  const relay = createServer({ noDelay: true }, near => {
    if (isCut) {
      near.destroy();
      return;
    }
    const far = connect({ ...target, noDelay: true });
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.pipe(to);
      from.on('error', () => to.destroy());
      from.on('close', () => {
        sockets.delete(from);
        to.destroy();
      });
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${relay.address().port}`;

  function cut() {
    isCut = true;
    sockets.forEach(socket => socket.destroy());
  }

  return {
    url: url.href,
    cut,
    mend: () => (isCut = false),
    close() {
      cut();
      return once(relay.close(), 'close');
    },
  };
}

/** A publish whose body the test sends by hand. */
export function openUpload(link, headers = {}, path = '') {
  const upload = request(link.address + path, {
    method: 'PUT',
    headers: { authorization: `Bearer ${link.secret}`, ...headers },
  });
  upload.flushHeaders();
  const answer = once(upload, 'response').then(async ([response]) => {
    upload.on('error', () => {});
    const body = await json(response);
    upload.destroy();
    return { status: response.statusCode, body };
  });
  return { upload, answer };
}
