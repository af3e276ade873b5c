import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { hashOfBytes } from '../../contract/hash';
import { acceptedEncodings } from './preferences';

type Encoding = 'br' | 'gzip' | 'identity';

/** A response compressed once, to be sent many times. */
export interface Prepared {
  mediaType: string;
  hash: string;
  bodies: { identity: Buffer } & Partial<Record<Encoding, Buffer>>;
}

// Past 6, Brotli takes many times as long to save a few bytes in a hundred.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

export async function prepareText(
  mediaType: string,
  text: string,
): Promise<Prepared> {
  const identity = Buffer.from(text);
  return {
    mediaType: `${mediaType}; charset=utf-8`,
    hash: hashOfBytes(identity),
    bodies: {
      br: await promisify(brotliCompress)(identity, BROTLI),
      gzip: await promisify(gzip)(identity),
      identity,
    },
  };
}

/** For images and fonts, which are compressed already. */
export const prepareBytes = (
  mediaType: string,
  identity: Buffer,
  hash = hashOfBytes(identity),
): Prepared => ({ mediaType, hash, bodies: { identity } });

export const browserHolds = (request: FastifyRequest, hash: string) =>
  request.headers['if-none-match']?.includes(`"${hash}"`) ?? false;

const etagOf = (hash: string) => `W/"${hash}"`;

export function answerUnchanged(reply: FastifyReply, hash: string) {
  return reply.code(304).header('etag', etagOf(hash)).send();
}

/** Sets the headers, and returns the body for the route to return. */
export function answerWith(reply: FastifyReply, prepared: Prepared) {
  const { mediaType, hash, bodies } = prepared;
  if (reply.statusCode === 200 && browserHolds(reply.request, hash)) {
    return answerUnchanged(reply, hash);
  }
  const accepted = acceptedEncodings(reply.request);
  const encoding = (['br', 'gzip'] as const).find(
    name => bodies[name] && accepted.includes(name),
  );
  if (encoding) {
    reply.header('content-encoding', encoding);
  }
  reply.header('etag', etagOf(hash)).type(mediaType);
  return bodies[encoding ?? 'identity']!;
}
