import {
  test as base,
  type Browser,
  expect,
  type Page,
} from "@playwright/test";

import accounts from "@/dev/accounts.json";
import { API_URL_STORAGE_KEY } from "@/dev/preview/storageKeys";
import type { Schemas } from "@/lib/api/types";
import { interceptApiConnection } from "@/test/e2e/support/apiConnection";
import { getRealServerUrl } from "@/test/support/realServer/devClient";
import {
  createCompanyOnRealServer,
  signInCompany,
  type TestCompany,
} from "@/test/support/realServer/testCompany";

type Credentials = Schemas["LoginRequest"];
export type Phone = Awaited<ReturnType<typeof createPhone>>;

interface Fixtures {
  company: TestCompany;
  /** The first company of the development seed. Tests share it, so they only read it. */
  seededCompany: TestCompany;
  /** Opens `path` in a browser context of its own, signed out if `user` is null. */
  openPhone(user: Credentials | null, path?: string): Promise<Phone>;
}

async function createPhone(browser: Browser) {
  const previewUrl = new URL(process.env.PREVIEW_URL!);
  const apiUrl = await getRealServerUrl();
  const context = await browser.newContext({
    baseURL: previewUrl.origin,
    storageState: {
      cookies: [],
      origins: [
        {
          origin: previewUrl.origin,
          localStorage: [{ name: API_URL_STORAGE_KEY, value: apiUrl }],
        },
      ],
    },
  });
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
  company: async ({}, provideFixture) => {
    await provideFixture(await createCompanyOnRealServer());
  },

  seededCompany: async ({}, provideFixture) => {
    await provideFixture(await signInCompany(accounts.slice(0, 3)));
  },

  openPhone: async ({ browser }, provideFixture) => {
    const phones: Phone[] = [];
    const uncaughtErrors: Error[] = [];
    await provideFixture(async (user, path = "/") => {
      const phone = await createPhone(browser);
      phones.push(phone);
      phone.page.on("pageerror", (error) => uncaughtErrors.push(error));
      if (user) {
        await phone.page.goto("/");
        await submitSignIn(phone.page, user);
        await waitUntilSynced(phone.page);
      }
      if (!user || path !== "/") await phone.page.goto(path);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
