import type { AxiosRequestConfig } from 'axios';
import { createQueue } from '../utils/queue';
import { throwIfCancelled } from '../utils/work';
import { client } from './client';

/** Open Library takes three requests a second from an app that names itself, which a browser may not do, and one otherwise. */
const { headers, gapMs } =
  'document' in globalThis
    ? { headers: {}, gapMs: 1000 }
    : {
        headers: { 'User-Agent': 'Frasario/1.0 (a notebook for book quotes)' },
        gapMs: 340,
      };

interface RequestOptions
  extends Pick<AxiosRequestConfig, 'params' | 'timeout'> {
  /** The status by which this endpoint says that it has nothing. */
  emptyStatus: number;
  signal?: AbortSignal;
}

/** A GET that waits for its turn. One that is aborted while waiting uses no turn. */
export function createPacedGet(baseURL: string) {
  const enqueue = createQueue();
  let nextTurn = 0;

  const takeTurn = (signal?: AbortSignal) =>
    enqueue(async () => {
      const wait = nextTurn - performance.now();
      if (wait > 0) {
        await new Promise<void>(resolve => setTimeout(resolve, wait));
      }
      throwIfCancelled(signal);
      nextTurn = performance.now() + gapMs;
    });

  return async function get<Body>(
    path: string,
    { emptyStatus, ...options }: RequestOptions,
  ): Promise<Body | undefined> {
    await takeTurn(options.signal);
    const response = await client.get<Body>(path, {
      ...options,
      baseURL,
      headers,
      // Some paths come from the catalogue's own answers.
      allowAbsoluteUrls: false,
      validateStatus: status => status === 200 || status === emptyStatus,
    });
    return response.status === 200 ? response.data : undefined;
  };
}
