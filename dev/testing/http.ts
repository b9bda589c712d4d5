import {AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig} from 'axios';
import type {Problem, ProblemCode} from '../../src/types/api';

export type HttpRequest = InternalAxiosRequestConfig;

export interface HttpResponse {
  status: number;
  data?: unknown;
}

/** Rejects when no response arrives. */
export type HttpHandler = (request: HttpRequest) => Promise<HttpResponse>;

/** Answers a request itself, or passes it to `forward`. */
export type Interceptor = (
  request: HttpRequest,
  forward: () => Promise<HttpResponse>,
) => Promise<HttpResponse>;

export function toAxiosAdapter(handle: HttpHandler): AxiosAdapter {
  return async config => {
    const {status, data} = await handle(config);
    const response = {status, data, config, statusText: '', headers: {}};
    if (status >= 300) {
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };
}

/** Such as `PUT /records/<id>`. */
export function getRoute({method = 'get', url}: HttpRequest): string {
  return `${method.toUpperCase()} ${url}`;
}

export function getOperationId(request: HttpRequest): string | undefined {
  return request.headers.get('Idempotency-Key')?.toString();
}

export function createProblem(
  status: number,
  code: ProblemCode,
  details?: Partial<Problem>,
): HttpResponse {
  return {status, data: {status, code, title: code, ...details}};
}

export const dropRequest = async (): Promise<HttpResponse> => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
};

export const timeOut = async (): Promise<HttpResponse> => {
  throw new AxiosError('Timeout', AxiosError.ECONNABORTED);
};

export const dropResponse: Interceptor = async (_request, forward) => {
  await forward();
  return timeOut();
};

export const showCaptivePortal = async (): Promise<HttpResponse> => ({
  status: 200,
  data: '<!DOCTYPE html><title>Hotel Wi-Fi</title>',
});

/** Applies `interceptor` to the first `maxCount` requests whose route matches `pattern`. */
export function onRoute(
  pattern: RegExp,
  interceptor: Interceptor,
  maxCount = Infinity,
): Interceptor {
  let count = 0;
  return (request, forward) =>
    pattern.test(getRoute(request)) && count++ < maxCount
      ? interceptor(request, forward)
      : forward();
}
