import type {Page, Route} from '@playwright/test';

export function fulfillProblem(route: Route, status: number, code: string): Promise<void> {
  return route.fulfill({
    status,
    json: {status, code, title: code},
    headers: {'Access-Control-Allow-Origin': '*'},
  });
}

/** Leaves the requests to `url` pending. The returned function aborts them and all later ones. */
export async function holdRequests(page: Page, url: string): Promise<() => void> {
  let abortRequests = () => {};
  const aborted = new Promise<void>(resolve => (abortRequests = resolve));
  await page.route(url, route => aborted.then(() => route.abort()));
  return abortRequests;
}
