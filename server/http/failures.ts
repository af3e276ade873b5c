import type {
  FastifyBaseLogger,
  FastifyError,
  FastifyReply,
  FastifyRequest,
} from 'fastify';
import { ERROR_STATUS, type ShareErrorBody } from '../../contract/errors';
import { invalid, ShareRefusal } from '../refusal';

export const RETRY_SOON = { 'retry-after': '5' };

const REFUSAL_HEADERS: Partial<Record<ShareErrorBody['error'], object>> = {
  unauthorized: { 'www-authenticate': 'Bearer' },
  timeout: { connection: 'close' },
  unavailable: RETRY_SOON,
};

/** An error's message and details can quote a slug or a reader's text, so they stay out. */
export function logFailure(log: FastifyBaseLogger, error: unknown): void {
  const { name, code, message, stack = '' } = error as NodeJS.ErrnoException;
  const frames = stack.replace(message, '').match(/(?<=^ +at ).+/gm);
  log.error({ error: name, code, at: frames?.slice(0, 3) }, 'failure');
}

function bodyFor(error: FastifyError, request: FastifyRequest): ShareErrorBody {
  if (error instanceof ShareRefusal) {
    return error.body;
  }
  if (error.statusCode && error.statusCode < 500) {
    return invalid('body', 'must have a valid content type').body;
  }
  logFailure(request.log, error);
  return { error: 'unavailable' };
}

export function answerFailedWrite(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const body = bodyFor(error, request);
  reply
    .code(ERROR_STATUS[body.error])
    .headers(REFUSAL_HEADERS[body.error] ?? {})
    .send(body);
}
