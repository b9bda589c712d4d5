import type {Page} from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

type TouchEventType = 'touchStart' | 'touchMove' | 'touchEnd';

interface PointerPath {
  from: Point;
  to: Point;
}

interface TouchInput {
  sendEvent(type: TouchEventType, points?: Point[]): Promise<unknown>;
  /** Moves one pointer along each path, all at the same time. */
  drag(...paths: PointerPath[]): Promise<void>;
  doubleTap(point: Point): Promise<void>;
}

const MOVE_COUNT = 6;

function interpolatePoint({from, to}: PointerPath, progress: number): Point {
  return {x: from.x + (to.x - from.x) * progress, y: from.y + (to.y - from.y) * progress};
}

/** Sends touch events through CDP, because Playwright's touchscreen only taps. */
export async function createTouchInput(page: Page): Promise<TouchInput> {
  const session = await page.context().newCDPSession(page);
  const sendEvent = (type: TouchEventType, points: Point[] = []) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({...point, id})),
    });

  return {
    sendEvent,
    async drag(...paths) {
      const getPoints = (progress: number) => paths.map(path => interpolatePoint(path, progress));
      await sendEvent('touchStart', getPoints(0));
      for (let step = 1; step <= MOVE_COUNT; step++) {
        await sendEvent('touchMove', getPoints(step / MOVE_COUNT));
      }
      await sendEvent('touchEnd');
    },
    async doubleTap(point) {
      // Sent together, so that a slow round trip cannot exceed the delay allowed between taps.
      await Promise.all([
        sendEvent('touchStart', [point]),
        sendEvent('touchEnd'),
        sendEvent('touchStart', [point]),
        sendEvent('touchEnd'),
      ]);
    },
  };
}
