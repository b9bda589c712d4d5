import {randomBytes} from 'node:crypto';
import {test as baseTest, type BrowserContextOptions, expect, type Page} from '@playwright/test';
import type {BackendUrls} from '../../dev/backend/startBackend';
import type {Credentials} from '../../dev/seed/account';
import {type Contract, seedContract} from '../../dev/seed/seedContract';
import {createTeam, type Team} from '../../dev/seed/team';
import {createTestLogins, type TeamLogins} from '../../dev/seed/testLogins';
import {openProject, signIn} from './navigation';

interface TestFixtures {
  /** Logins that no other test uses. Their accounts exist only if the test also uses `team`. */
  logins: TeamLogins;
  /** Four accounts in an empty project. */
  team: Team;
  /** Starts the app on a new device: a browser context with its own storage and network state. */
  openDevice(options?: BrowserContextOptions): Promise<Page>;
  /** Starts a new device, signs in and opens the project that `team` and `contract` create. */
  openProjectAs(credentials: Credentials, options?: BrowserContextOptions): Promise<Page>;
}

interface WorkerFixtures {
  backend: BackendUrls;
  /** The seeded sample contract. Tests of one worker share it, so they must not change it. */
  contract: Contract;
}

export function createUniqueLogins(): TeamLogins {
  return createTestLogins(`${randomBytes(3).toString('hex')}.example`);
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  backend: [
    ({}, provide) =>
      provide({apiUrl: process.env.E2E_API_URL!, inboxUrl: process.env.E2E_INBOX_URL!}),
    {scope: 'worker'},
  ],

  contract: [
    async ({backend}, provide) => provide(await seedContract(backend, createUniqueLogins())),
    {scope: 'worker', timeout: 180_000},
  ],

  logins: ({}, provide) => provide(createUniqueLogins()),

  team: async ({backend, logins}, provide) => provide(await createTeam(backend, logins)),

  openDevice: async ({browser, backend}, provide) => {
    const pages: Page[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async options => {
      const context = await browser.newContext({reducedMotion: 'reduce', ...options});
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', error => uncaughtErrors.push(error));
      await page.goto(`${process.env.E2E_PREVIEW_URL}/?apiUrl=${backend.apiUrl}`);
      return page;
    });
    await Promise.all(pages.map(page => page.context().close()));
    expect(uncaughtErrors).toEqual([]);
  },

  openProjectAs: ({openDevice}, provide) =>
    provide(async (credentials, options) => {
      const page = await openDevice(options);
      await signIn(page, credentials);
      await openProject(page, 'Route 15 upkeep');
      return page;
    }),
});

export {expect};
