import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { createBackendClient } from '@/api/client';

interface Reply {
  status?: number;
  /** A string is sent as it is; any other value as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

type Handler = (request: InternalAxiosRequestConfig) => Reply | Promise<Reply>;

/** Answers the app's real axios client. A request without a handler fails as a network error. */
export class FakeServer {
  readonly api = createBackendClient('https://api.test');
  readonly requests: InternalAxiosRequestConfig[] = [];
  private readonly handlers = new Map<string, Handler>();

  constructor() {
    this.api.defaults.adapter = (request) => this.answer(request);
  }

  /** `endpoint` is, for example, `GET /geocode`. */
  handle(endpoint: string, handler: Handler): void {
    this.handlers.set(endpoint, handler);
  }

  private async answer(request: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    this.requests.push(request);
    const handler = this.handlers.get(`${request.method?.toUpperCase()} ${request.url}`);
    if (!handler) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
    }
    const { status = 200, body = '', headers = {} } = await handler(request);
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    const response = { status, statusText: '', data, headers, config: request };
    if (status >= 400) {
      throw new AxiosError(`Status ${status}`, undefined, request, undefined, response);
    }
    return response;
  }
}
