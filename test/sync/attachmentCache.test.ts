import type { Attachment } from "@/lib/api/types";
import { settleRequest } from "@/test/support/httpResponses";
import { createAttachmentFixture } from "@/test/support/paperworkFixtures";
import { createSyncedPhone, type TestPhone } from "@/test/support/TestPhone";

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, "info").mockImplementation(() => {});
});

async function syncAndDownload(phone: TestPhone) {
  await phone.session.syncNow();
  await jest.advanceTimersByTimeAsync(0);
}

/** A phone that has not pulled the assignment with a two-page attachment yet. */
async function createCacheFixture(role: "agent" | "manager" = "agent") {
  const fixture = await createSyncedPhone(role);
  const { server, phone, agent } = fixture;
  const attachment = createAttachmentFixture();
  const url = `/attachments/${attachment.id}`;

  function storeOnServer(changes: Partial<Attachment> = {}) {
    server.addAssignment(agent, {
      id: attachment.assignment_id,
      assignment_attachments: [{ ...attachment, ...changes }],
    });
  }
  function servePages(contentType = "image/jpeg") {
    phone.network.interceptRequests(url, async (config) => ({
      ...(await settleRequest(config, 200, new ArrayBuffer(4))),
      headers: { "content-type": contentType },
    }));
  }

  storeOnServer();
  servePages();
  const { photoFiles } = phone.adapters;
  return { ...fixture, attachment, url, photoFiles, storeOnServer, servePages };
}

function countStoredPages({ session }: TestPhone) {
  return session.attachmentCache.store.getState().storedPaths?.size;
}

test("an agent's phone downloads each page once", async () => {
  const { phone, url } = await createCacheFixture();

  await jest.advanceTimersByTimeAsync(60_000);

  const requests = phone.network.getRequests(url);
  expect(requests.map(({ params }) => params.page)).toEqual([1, 2]);
});

test("the pages are available after a restart without signal", async () => {
  const { phone } = await createCacheFixture();
  await syncAndDownload(phone);

  phone.network.isOffline = true;
  await phone.restartApp();
  await syncAndDownload(phone);

  expect(countStoredPages(phone)).toBe(2);
});

test("a manager's phone downloads an attachment only when it is opened", async () => {
  const { phone, attachment } = await createCacheFixture("manager");
  await syncAndDownload(phone);
  expect(countStoredPages(phone)).toBe(0);

  phone.session.attachmentCache.openAttachment(attachment);
  await syncAndDownload(phone);

  expect(countStoredPages(phone)).toBe(2);
});

test("a Wi-Fi login page is not stored, and the download is repeated", async () => {
  const { phone, servePages } = await createCacheFixture();
  servePages("text/html");
  await syncAndDownload(phone);
  expect(countStoredPages(phone)).toBe(0);

  servePages();
  await jest.advanceTimersByTimeAsync(5000);

  expect(countStoredPages(phone)).toBe(2);
});

test("a page that cannot be written does not count as stored", async () => {
  const { phone, photoFiles } = await createCacheFixture();
  jest.spyOn(photoFiles, "saveBytes").mockRejectedValue(new Error("ENOSPC"));

  await syncAndDownload(phone);

  expect(countStoredPages(phone)).toBe(0);
});

test.each([
  ["a reassignment", { agent_id: null }],
  ["a close", { status: "Closed", close_reason: "paid" }],
] as const)("%s deletes the files", async (_, changes) => {
  const { server, phone, manager, attachment, photoFiles } =
    await createCacheFixture();
  await syncAndDownload(phone);
  expect(photoFiles.files.size).toBe(2);

  server.updateAssignment(manager, attachment.assignment_id, changes);
  await syncAndDownload(phone);

  expect(photoFiles.files.size).toBe(0);
});

test("a removed attachment's files are deleted", async () => {
  const { phone, photoFiles, storeOnServer } = await createCacheFixture();
  await syncAndDownload(phone);

  storeOnServer({ removed_at: new Date().toISOString() });
  await syncAndDownload(phone);

  expect(photoFiles.files.size).toBe(0);
});

test("sign-out deletes the files", async () => {
  const { phone, photoFiles } = await createCacheFixture();
  await syncAndDownload(phone);

  await phone.sessionManager.signOut();

  expect(photoFiles.files.size).toBe(0);
});

test("a device revocation deletes the files", async () => {
  const { server, phone, agent, photoFiles } = await createCacheFixture();
  await syncAndDownload(phone);

  server.accounts.revokeDevices(agent.id);
  await syncAndDownload(phone);

  expect(photoFiles.files.size).toBe(0);
});

test("a write that finishes after sign-out leaves no file", async () => {
  const { phone, photoFiles } = await createCacheFixture();
  const saveBytes = photoFiles.saveBytes.bind(photoFiles);
  jest.spyOn(photoFiles, "saveBytes").mockImplementation(async (path) => {
    await phone.sessionManager.signOut();
    await saveBytes(path);
  });

  await syncAndDownload(phone);

  expect(photoFiles.saveBytes).toHaveBeenCalledTimes(1);
  expect(photoFiles.files.size).toBe(0);
});
