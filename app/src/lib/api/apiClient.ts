import {
  buildPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@kaurimi/core/api/endpoint';
import { photoEndpoints } from '@kaurimi/core/api/photos';
import { refusalBodySchema } from '@kaurimi/core/api/refusals';
import { type AxiosInstance, type AxiosRequestConfig, create as createAxios } from 'axios';
import { randomUUID } from 'expo-crypto';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { i18n } from '@/lib/i18n/i18n';
import { createPhotoFormData } from '@/lib/photos/photoFiles';
import type { LocalPhoto } from '@/lib/photos/types';
import type { AppServices } from '@/services/types';

import { ApiError, isFinalRefusal, UnreachableError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

/** A request in a form that can be stored as JSON. */
export interface ApiRequest {
  method: Endpoint['method'];
  path: string;
  input: { params?: Record<string, unknown>; query?: unknown; body?: unknown };
}

interface SendOptions extends AxiosRequestConfig {
  idempotencyKey?: string;
  responseSchema?: z.ZodType;
}

interface ClientSession {
  token: string;
  onUnauthenticated?(): void;
}

export function createApiRequest<E extends Endpoint>(endpoint: E, input: EndpointInput<E>): ApiRequest {
  return { method: endpoint.method, path: endpoint.path, input: input as ApiRequest['input'] };
}

export class ApiClient {
  readonly connectivity = createStore(() => ({ isReachable: true }));
  readonly authorizationHeaders: Record<string, string>;
  private readonly http: AxiosInstance;
  private readonly onUnauthenticated?: () => void;
  /** The idempotency keys of writes whose outcome is unknown, by request JSON. */
  private readonly unsettledKeys = new Map<string, string>();
  private serverClockOffsetMs = 0;

  constructor(services: AppServices, session?: ClientSession) {
    this.authorizationHeaders = session ? { Authorization: `Bearer ${session.token}` } : {};
    this.onUnauthenticated = session?.onUnauthenticated;
    this.http = createAxios({
      baseURL: services.apiUrl,
      adapter: services.httpAdapter,
      timeout: REQUEST_TIMEOUT_MS,
      headers: this.authorizationHeaders,
      validateStatus: () => true,
    });
  }

  /** The current time by the server's clock, as far as the last reply revealed it. */
  getServerTime(): Date {
    return new Date(Date.now() + this.serverClockOffsetMs);
  }

  /** Repeating a write whose reply was lost reuses its idempotency key, so the server applies it once. */
  async call<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    options: AxiosRequestConfig = {},
  ): Promise<EndpointResponse<E>> {
    const request = createApiRequest(endpoint, input);
    const sendOptions = { ...options, responseSchema: endpoint.response };
    if (endpoint.method === 'GET') return this.send(request, sendOptions);

    const requestJson = JSON.stringify(request);
    const idempotencyKey = this.unsettledKeys.get(requestJson) ?? randomUUID();
    this.unsettledKeys.set(requestJson, idempotencyKey);
    try {
      const response = await this.send<EndpointResponse<E>>(request, { ...sendOptions, idempotencyKey });
      this.unsettledKeys.delete(requestJson);
      return response;
    } catch (error) {
      if (isFinalRefusal(error)) this.unsettledKeys.delete(requestJson);
      throw error;
    }
  }

  /** Safe to repeat: the server stores each `photo.id` once. `onProgress` receives 0 to 1. */
  async uploadPhoto(photo: LocalPhoto, onProgress?: (fraction: number) => void): Promise<void> {
    await this.send(createApiRequest(photoEndpoints.upload, { query: { id: photo.id } }), {
      data: await createPhotoFormData(photo),
      headers: { 'Content-Type': 'multipart/form-data' },
      idempotencyKey: photo.id,
      responseSchema: photoEndpoints.upload.response,
      onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
    });
  }

  async send<Response>({ method, path, input }: ApiRequest, options: SendOptions): Promise<Response> {
    const { idempotencyKey, responseSchema, headers, ...axiosOptions } = options;
    const response = await this.http
      .request({
        method,
        url: buildPath(path, input.params),
        params: input.query,
        data: method === 'GET' ? undefined : (input.body ?? {}),
        headers: { ...headers, 'Accept-Language': i18n.language, 'Idempotency-Key': idempotencyKey },
        ...axiosOptions,
      })
      .catch(() => this.throwUnreachable(`${method} ${path} received no reply`));

    const isSuccess = response.status < 300;
    const parsedBody = (isSuccess ? responseSchema : refusalBodySchema)?.safeParse(response.data);
    // A proxy's error page or a captive portal is not a reply from the server.
    const isUnrecognizedResponse =
      parsedBody?.success === false || String(response.headers['content-type']).includes('text/html');
    if (isUnrecognizedResponse)
      this.throwUnreachable(`${method} ${path} received an unrecognized body with status=${response.status}`);

    this.connectivity.setState({ isReachable: true });
    const serverTimeMs = Date.parse(response.headers.date);
    if (!Number.isNaN(serverTimeMs)) this.serverClockOffsetMs = serverTimeMs - Date.now();
    if (isSuccess) return parsedBody?.data ?? response.data;
    if (response.status === 401) this.onUnauthenticated?.();
    throw new ApiError(response.status, response.data);
  }

  private throwUnreachable(message: string): never {
    this.connectivity.setState({ isReachable: false });
    throw new UnreachableError(message);
  }
}
