import type { Endpoint } from '@kaurimi/core/api/endpoint';
import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { describeIssue } from '@kaurimi/core/i18n/describeIssue';
import { type Language, resolveLanguage } from '@kaurimi/core/i18n/languages';
import { getTranslator } from '@kaurimi/core/i18n/translator';
import type { FastifyRequest } from 'fastify';

export function getRequestLanguage(request: FastifyRequest): Language {
  const header = request.headers['accept-language'];
  return resolveLanguage(header && header !== '*' ? header : request.session?.language);
}

function parsePart(endpoint: Endpoint, request: FastifyRequest, part: 'params' | 'query' | 'body'): unknown {
  const result = endpoint[part]?.safeParse(request[part] ?? {}, {
    error: (issue) => describeIssue(issue, getTranslator(getRequestLanguage(request))),
  });
  const issue = result?.error?.issues[0];
  if (issue)
    throw new RefusalError(refusals.invalidInput, {
      field: issue.path.join('.') || part,
      cause: issue.message,
    });
  return result?.data;
}

export function parseRequestInput(endpoint: Endpoint, request: FastifyRequest) {
  return {
    params: parsePart(endpoint, request, 'params'),
    query: parsePart(endpoint, request, 'query'),
    body: parsePart(endpoint, request, 'body'),
  };
}
