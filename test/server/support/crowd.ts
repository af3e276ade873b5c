import { EventEmitter, once } from 'node:events';
import { linkOn } from './link';

const BOOKS = 3;
const QUOTES_EACH = 10;

/** Every quote names its revision, so a page that mixes two shows it. */
const edition = revision => ({
  revision,
  books: Array.from({ length: BOOKS }, (_, book) => ({
    title: `Book ${book}`,
    quotes: Array(QUOTES_EACH).fill({
      text: `take-${revision} of ${book}`,
      kind: 'idea',
    }),
  })),
});

function createClient(linkNow, deletesAtStep) {
  const sent = { revision: 0, deletion: false };
  const acknowledged = { revision: 0, deletion: false };

  /** What is wrong with the page, given all that the server has acknowledged. */
  function faultIn({ status, html }) {
    if (status === 404) {
      return acknowledged.revision > 0 && !sent.deletion && 'a page was lost';
    }
    const takes = [...html.matchAll(/take-(\d+)/g)].map(match =>
      Number(match[1]),
    );
    return (
      (acknowledged.deletion && 'a deleted page is back') ||
      (takes.length !== BOOKS * QUOTES_EACH && 'a page is half written') ||
      (new Set(takes).size > 1 && 'a page mixes revisions') ||
      (takes[0] < acknowledged.revision && 'a publish was lost')
    );
  }

  async function read() {
    const page = await linkNow().get();
    return { status: page.status, fault: page.status !== 503 && faultIn(page) };
  }

  async function publish() {
    const { status } = await linkNow().put(edition(++sent.revision));
    acknowledged.revision =
      status === 200 ? sent.revision : acknowledged.revision;
    return { status };
  }

  async function remove() {
    sent.deletion = true;
    const { status } = await linkNow().delete();
    acknowledged.deletion = status === 204;
    return { status };
  }

  const act = step =>
    (step === deletesAtStep ? remove : step % 2 ? read : publish)();
  return { read, act };
}

/** Clients that each publish, read and perhaps delete a link of their own, without pause. */
export function startCrowd(size: number, serverUrl: () => string) {
  const events = new EventEmitter();
  const faults = [];
  let running = true;
  let outage;

  const clients = Array.from({ length: size }, (_, index) => {
    const { secret } = linkOn(serverUrl());
    return createClient(() => linkOn(serverUrl(), secret), index % 20);
  });

  const loops = clients.map(async client => {
    for (let step = 0; running; step++) {
      const { status, fault } = await client
        .act(step)
        .catch(() => ({ status: 503 }));
      faults.push(fault);
      events.emit(status === 503 ? 'failed' : 'answered');
      if (status === 503) {
        await outage;
      }
    }
  });

  return {
    async until(count: number, outcome: 'answered' | 'failed') {
      for (let seen = 0; seen < count; seen++) {
        await once(events, outcome);
      }
    },
    /** A client whose call fails holds off until this is over. */
    endure: (trouble: () => Promise<void>) => (outage = trouble()),
    async stop() {
      running = false;
      await Promise.all(loops);
      const lastReads = await Promise.all(clients.map(client => client.read()));
      return {
        faults: [...faults, ...lastReads.map(read => read.fault)].filter(
          Boolean,
        ),
        lastStatuses: new Set(lastReads.map(read => read.status)),
      };
    },
  };
}
