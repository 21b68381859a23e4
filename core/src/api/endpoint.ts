import type { z } from 'zod';

/**
 * Who may call an endpoint. Each level also requires the previous ones.
 * - `session`: any valid token, with or without a family.
 * - `member`: a member of a family.
 * - `parent`: a member with parent rights.
 * - `parentWithPin`: a parent whose token was unlocked by the PIN in the last 5 minutes.
 */
export type Access = 'public' | 'session' | 'member' | 'parent' | 'parentWithPin';

/** One route's contract. The server's validation, the OpenAPI document and the app's client all read it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /** Set when the body or the response holds a PIN, code or token: its idempotency record is encrypted. */
  isSensitive?: boolean;
  /** Set when the body holds a guessable code: wrong ones are limited for each network address. */
  verifiesCode?: boolean;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Omitted when the reply is 204 No Content or is not JSON. */
  response?: z.ZodType;
}

type InputPart = 'params' | 'query' | 'body';

/** What a client passes, before parsing. */
export type EndpointInput<E extends Endpoint> = { [Part in InputPart & keyof E]: z.input<E[Part]> };
/** What a route handler receives, after parsing. */
export type ParsedInput<E extends Endpoint> = { [Part in InputPart & keyof E]: z.output<E[Part]> };
export type EndpointResponse<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : void;

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

/** Substitutes each `:name` segment of `path` with `params[name]`. */
export function buildPath(path: string, params: Record<string, unknown> = {}): string {
  return path.replace(/:(\w+)/g, (_segment, name: string) => encodeURIComponent(String(params[name])));
}
