import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DependencyError } from '@/server/dependency-error';
import type { ApiErrorBody, ApiErrorCode } from '@/types/order-api.types';

const STATUS_CODES: Record<ApiErrorCode, number> = {
  invalid_request: 400,
  invalid_signature: 400,
  not_found: 404,
  idempotency_conflict: 409,
  body_too_large: 413,
  price_changed: 422,
  unknown_color: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

export function sendError(reply: FastifyReply, body: ApiErrorBody): FastifyReply {
  return reply.code(STATUS_CODES[body.code]).send(body);
}

export function sendNotFound(reply: FastifyReply): FastifyReply {
  return sendError(reply, { code: 'not_found', message: 'Resource not found' });
}

function describeError(error: FastifyError): ApiErrorBody {
  const { statusCode = 500, message } = error;
  if (error instanceof DependencyError || statusCode === 503) {
    return {
      code: 'service_unavailable',
      message: 'A dependency failed or timed out; retry the request',
    };
  }
  if (statusCode === 413) return { code: 'body_too_large', message };
  if (statusCode === 429) return { code: 'rate_limited', message };
  if (statusCode < 500) return { code: 'invalid_request', message };
  return { code: 'internal_error', message: 'Internal server error' };
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const body = describeError(error);
  if (STATUS_CODES[body.code] >= 500) request.log.error({ err: error }, 'Request failed');
  sendError(reply, body);
}
