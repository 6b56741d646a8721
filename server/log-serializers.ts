import type { FastifyRequest } from 'fastify';
import { DependencyError } from '@/server/dependency-error';

type SerializedError = Record<'type' | 'message' | 'stack', string>;

const STACK_FRAME_PATTERN = /^ {4}at .*$/gm;

/** A library's error can quote its input in its message or properties, so neither is logged. */
function serializeError(error: NodeJS.ErrnoException): SerializedError {
  return {
    type: error.name,
    message: error instanceof DependencyError ? error.message : (error.code ?? '[redacted]'),
    stack: error.stack?.match(STACK_FRAME_PATTERN)?.join('\n') ?? '',
  };
}

/** Logs the route pattern, because a URL holds the order id that grants access to an order. */
function serializeRequest(request: FastifyRequest): Record<string, string | undefined> {
  return { method: request.method, route: request.routeOptions.url };
}

export const LOG_SERIALIZERS = { err: serializeError, req: serializeRequest };
