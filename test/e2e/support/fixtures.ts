import "@/test/support/raiseListenerLimit";

import {
  test as base,
  type Browser,
  expect,
  type Page,
} from "@playwright/test";

import accounts from "@/dev/accounts.json";
import {
  API_URL_STORAGE_KEY,
  TOKEN_STORAGE_KEY,
} from "@/dev/preview/storageKeys";
import type { Schemas } from "@/lib/api/types";
import { interceptApiConnection } from "@/test/e2e/support/apiConnection";
import { CLICK_TIMESTAMP_SCRIPT } from "@/test/e2e/support/clickTimestamps";
import { createInMemorySyncAdapters } from "@/test/support/createInMemorySyncAdapters";
import { getRealServerUrl } from "@/test/support/realServer/devClient";
import {
  createCompanyOnRealServer,
  signInCompany,
  type TestCompany,
} from "@/test/support/realServer/testCompany";
import { startSyncedSession } from "@/test/support/startSyncedSession";

type Credentials = Schemas["LoginRequest"];
export type Phone = Awaited<ReturnType<typeof createPhone>>;

interface Fixtures {
  /** Enables `page.clock` on each phone. The clock still advances by itself. */
  hasFakeClock: boolean;
  company: TestCompany;
  /** The first company of the development seed. Tests share it, so they only read it. */
  seededCompany: TestCompany;
  /** Opens `path` in a browser context of its own, signed out if `user` is null. */
  openPhone(user: Credentials | null, path?: string): Promise<Phone>;
}

/** The localStorage entries of a phone on which `user` has signed in and synced. */
async function createSessionEntries(apiBaseUrl: string, user: Credentials) {
  const adapters = createInMemorySyncAdapters({
    apiBaseUrl,
    httpAdapter: "http",
  });
  const { stopSession } = await startSyncedSession(adapters, user);
  stopSession();
  return [
    { name: TOKEN_STORAGE_KEY, value: adapters.tokenStore.token! },
    ...Array.from(adapters.storage.values, ([name, value]) => ({
      name,
      value,
    })),
  ];
}

async function createPhone(
  browser: Browser,
  user: Credentials | null,
  hasFakeClock: boolean,
) {
  const previewUrl = new URL(process.env.PREVIEW_URL!);
  const apiUrl = await getRealServerUrl();
  const context = await browser.newContext({
    baseURL: previewUrl.origin,
    storageState: {
      cookies: [],
      origins: [
        {
          origin: previewUrl.origin,
          localStorage: [
            { name: API_URL_STORAGE_KEY, value: apiUrl },
            ...(user ? await createSessionEntries(apiUrl, user) : []),
          ],
        },
      ],
    },
  });
  if (hasFakeClock) await context.clock.install();
  await context.addInitScript(CLICK_TIMESTAMP_SCRIPT);
  // Leaves Metro's sockets unconnected, so that saving a file reloads no page.
  await context.routeWebSocket(
    (url) => url.host === previewUrl.host,
    () => {},
  );
  // In a browser, expo-linking navigates the page itself. A 204 leaves the app open.
  await context.route(/^https:/, (route) => route.fulfill({ status: 204 }));
  const connectionControls = await interceptApiConnection(context, apiUrl);
  return { context, page: await context.newPage(), ...connectionControls };
}

export async function submitSignIn(
  page: Page,
  { username, password }: Credentials,
) {
  await page.getByRole("textbox", { name: "Username" }).fill(username);
  await page.getByRole("textbox", { name: "Password" }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
}

export async function waitUntilSynced(page: Page) {
  await page
    .getByRole("button", { name: "Sync status: Synced" })
    .last()
    .waitFor();
}

export const test = base.extend<Fixtures>({
  hasFakeClock: [false, { option: true }],

  company: async ({}, provideFixture) => {
    await provideFixture(await createCompanyOnRealServer());
  },

  seededCompany: async ({}, provideFixture) => {
    await provideFixture(await signInCompany(accounts.slice(0, 3)));
  },

  openPhone: async ({ browser, hasFakeClock }, provideFixture) => {
    const phones: Phone[] = [];
    const uncaughtErrors: Error[] = [];
    await provideFixture(async (user, path = "/") => {
      const phone = await createPhone(browser, user, hasFakeClock);
      phones.push(phone);
      phone.page.on("pageerror", (error) => uncaughtErrors.push(error));
      await phone.page.goto(path);
      if (user && path === "/") await waitUntilSynced(phone.page);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
