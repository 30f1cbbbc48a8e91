import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {z} from 'zod';
import {Refusal} from './Refusal';

function asRefusal(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) {
    return error;
  }
  if (error instanceof z.ZodError) {
    return new Refusal('badRequest', z.prettifyError(error));
  }
  if (error.statusCode === 413) {
    return new Refusal('tooLarge', error.message);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal('badRequest', error.message);
  }
  return null;
}

/** Every failure is `{error, message}`. An unexpected one is only logged. */
export function answerFailure(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = asRefusal(error);
  if (!refusal) {
    request.log.error(error);
    reply.status(500).send({error: 'serverFailed', message: 'Try again.'});
    return;
  }
  if (refusal.retryAfterSeconds) {
    reply.header('retry-after', refusal.retryAfterSeconds);
  }
  reply
    .status(refusal.status)
    .send({error: refusal.code, message: refusal.message});
}
