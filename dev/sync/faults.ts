import type {Random} from '../seed/random';
import {
  createProblem,
  dropRequest,
  dropResponse,
  getRoute,
  showCaptivePortal,
  type Interceptor,
} from '../testing/http';

export const FAULT_NAMES = [
  'droppedRequest',
  'droppedResponse',
  'duplicateRequest',
  'serverError',
  'captivePortal',
  'expiredToken',
  'wrongClock',
  'failedStorageWrite',
  'restart',
] as const;

type FaultName = (typeof FAULT_NAMES)[number];
export type FaultCounts = Record<FaultName, number>;

export function createFaultCounts(): FaultCounts {
  return Object.fromEntries(FAULT_NAMES.map(name => [name, 0])) as FaultCounts;
}

const NETWORK_FAULT_PROBABILITY = 0.25;
const STORAGE_FAULT_PROBABILITY = 0.04;

/** Decides which requests and storage writes fail, and counts each fault. */
export class FaultInjector {
  readonly counts = createFaultCounts();
  isEnabled = true;

  constructor(private readonly random: Random) {}

  readonly failWrite = (): boolean => {
    const isFailing = this.hasFault(STORAGE_FAULT_PROBABILITY);
    this.counts.failedStorageWrite += Number(isFailing);
    return isFailing;
  };

  /** The network of one device. */
  createInterceptor(): Interceptor {
    let isTokenExpired = false;
    const interceptors = {
      droppedRequest: dropRequest,
      droppedResponse: dropResponse,
      duplicateRequest: async (_request, forward) =>
        this.random.pickItem(await Promise.all([forward(), forward()])),
      // A proxy can report an error for a request that the server has applied.
      serverError: async (_request, forward) => {
        if (this.random.pickItem([true, false])) {
          await forward();
        }
        return createProblem(503, 'unavailable');
      },
      captivePortal: showCaptivePortal,
      expiredToken: (_request, forward) => {
        isTokenExpired = true;
        return forward();
      },
    } satisfies Partial<Record<FaultName, Interceptor>>;
    const names = Object.keys(interceptors) as (keyof typeof interceptors)[];

    return (request, forward) => {
      const send = () => {
        // The server rejects the token until the device asks for a new one.
        isTokenExpired &&= !getRoute(request).startsWith('POST /auth/');
        if (isTokenExpired) {
          request.headers.set('Authorization', 'Bearer expired');
        }
        return forward();
      };
      if (!this.hasFault(NETWORK_FAULT_PROBABILITY)) {
        return send();
      }
      const name = this.random.pickItem(names);
      this.counts[name]++;
      return interceptors[name](request, send);
    };
  }

  private hasFault(probability: number): boolean {
    return this.isEnabled && this.random.nextNumber(0, 1) < probability;
  }
}
