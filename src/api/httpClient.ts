import axios, {type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse} from 'axios';
import type {Problem} from '../types/api';
import {AppError} from './errors';

const REQUEST_TIMEOUT_MS = 30_000;
/** Long enough for three parallel photos on a 2G connection. */
export const TRANSFER_TIMEOUT_MS = 300_000;

export interface Connection {
  apiUrl: string;
  isOnline(): boolean;
  /** Defaults to the adapter that axios chooses for the platform. */
  adapter?: AxiosAdapter;
}

type SendRequest = (config: AxiosRequestConfig) => Promise<AxiosResponse<unknown>>;

export interface HttpClient {
  /** A body without `requiredKey` is not from the API: a captive portal answers 200 to anything. */
  requestJson<T>(config: AxiosRequestConfig, requiredKey: keyof T & string): Promise<T>;
  requestEmpty(config: AxiosRequestConfig, expectedStatus: 202 | 204): Promise<void>;
}

function hasKey(body: unknown, key: string): boolean {
  return typeof body === 'object' && body !== null && key in body;
}

function isProblem(body: unknown): body is Problem {
  return hasKey(body, 'code') && hasKey(body, 'status') && hasKey(body, 'title');
}

function createUnexpectedResponseError({config, status}: AxiosResponse): AppError {
  const message = `${config.method} ${config.url} returned a non-API response with status ${status}`;
  return new AppError('unexpected_response', message);
}

function toRequestError(error: unknown): AppError {
  if (!axios.isAxiosError(error)) {
    return new AppError('unknown', String(error));
  }
  const {response} = error;
  // React Native reports a broken connection as a response with status 0.
  if (!response?.status) {
    const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    return new AppError(isTimeout ? 'timeout' : 'offline', error.message);
  }
  if (isProblem(response.data)) {
    const problem = response.data;
    return new AppError(problem.code, problem.detail ?? problem.title, problem);
  }
  return response.status >= 500
    ? new AppError('unavailable', error.message)
    : createUnexpectedResponseError(response);
}

export function assertOnline(connection: Connection): void {
  if (!connection.isOnline()) {
    throw new AppError('offline', 'The device has no network connection');
  }
}

/** The returned function rejects only with `AppError`. */
export function createSender(connection: Connection, signal?: AbortSignal): SendRequest {
  const instance = axios.create({
    baseURL: connection.apiUrl,
    adapter: connection.adapter,
    timeout: REQUEST_TIMEOUT_MS,
    signal,
  });
  return async config => {
    assertOnline(connection);
    try {
      return await instance.request(config);
    } catch (error) {
      throw toRequestError(error);
    }
  };
}

export function createHttpClient(send: SendRequest): HttpClient {
  return {
    async requestJson<T>(config: AxiosRequestConfig, requiredKey: string) {
      const response = await send(config);
      if (!hasKey(response.data, requiredKey)) {
        throw createUnexpectedResponseError(response);
      }
      return response.data as T;
    },
    async requestEmpty(config, expectedStatus) {
      const response = await send(config);
      if (response.status !== expectedStatus) {
        throw createUnexpectedResponseError(response);
      }
    },
  };
}
