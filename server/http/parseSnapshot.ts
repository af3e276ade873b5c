import { isUtf8 } from 'node:buffer';
import type { FastifyRequest } from 'fastify';
import { SHARE_LIMITS } from '../../contract/limits';
import { SNAPSHOT_SCHEMA, type Snapshot } from '../../contract/snapshot';
import { checkLimit, invalid } from '../refusal';

const [
  QUOTE,
  ESCAPE,
  COMMA,
  COLON,
  OPEN_LIST,
  CLOSE_LIST,
  OPEN_OBJECT,
  CLOSE_OBJECT,
] = Buffer.from('"\\,:[]{}');
const MOST_FIELDS = 100;
const LONGEST_FIELD_NAME = 60;

/** Done on the bytes, since `JSON.parse` would fill the heap before any other check could run. */
function checkShape(body: Buffer): void {
  let depth = 0;
  let values = 0;
  let inText = false;
  const fieldsAtDepth = new Uint8Array(SHARE_LIMITS.snapshotDepth + 1);
  for (let at = 0; at < body.length; at++) {
    const byte = body[at];
    if (byte === QUOTE) {
      inText = !inText;
    } else if (inText) {
      at += byte === ESCAPE ? 1 : 0;
    } else if (byte === COMMA) {
      checkLimit('snapshotValues', ++values);
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      checkLimit('snapshotValues', ++values);
      checkLimit('snapshotDepth', ++depth);
      fieldsAtDepth[depth] = 0;
    } else if (byte === COLON && ++fieldsAtDepth[depth]! > MOST_FIELDS) {
      throw invalid('body', 'must not have so many fields');
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
      depth--;
    }
  }
}

function parseJson(body: Buffer): unknown {
  if (!isUtf8(body)) {
    throw invalid('body', 'must be UTF-8');
  }
  checkShape(body);
  try {
    return JSON.parse(body.toString());
  } catch {
    throw invalid('body', 'must be JSON');
  }
}

export function parseSnapshot(request: FastifyRequest, body: Buffer): Snapshot {
  const json = parseJson(body);
  const validate = request.compileValidationSchema(SNAPSHOT_SCHEMA);
  if (!validate(json)) {
    const { instancePath, params, message } = validate.errors![0]!;
    const name: string =
      params.missingProperty ?? params.additionalProperty ?? '';
    const path = [
      ...instancePath.split('/'),
      name.slice(0, LONGEST_FIELD_NAME),
    ];
    throw invalid(path.filter(Boolean).join('.') || 'body', message!);
  }
  const snapshot = json as Snapshot;
  // The format allows leap seconds, which a Date can't hold.
  if (snapshot.expiresAt && Number.isNaN(Date.parse(snapshot.expiresAt))) {
    throw invalid('expiresAt', 'must be a real moment');
  }
  return snapshot;
}
