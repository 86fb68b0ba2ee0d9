import { createSyncedPhone } from "@/test/support/TestPhone";

beforeEach(() => jest.useFakeTimers());

test("sign-out works offline and erases the user's records, queue, drafts and files", async () => {
  const { phone, assignment } = await createSyncedPhone();
  const { storage, photoFiles, tokenStore } = phone.adapters;
  phone.network.isOffline = true;
  await phone.addPhoto(assignment.id);
  await phone.session.drafts.saveDraft("attempt:1", { note: "Blue tarp" });

  await phone.sessionManager.signOut();

  expect(phone.sessionState).toEqual({
    status: "signed_out",
    expiredUsername: null,
  });
  expect([...storage.values.keys(), ...photoFiles.files.keys()]).toEqual([]);
  expect(photoFiles.clearCachesCallCount).toBe(1);
  expect(tokenStore.token).toBeNull();
});

test("sign-out revokes the token without waiting for the response", async () => {
  const { server, phone } = await createSyncedPhone();
  const { token } = phone.session;
  phone.network.delayResponses("/auth/logout");

  await phone.sessionManager.signOut();

  expect(() => server.accounts.authenticateToken(token)).toThrow(
    "unauthenticated",
  );
});

test("a form that saves after sign-out leaves nothing on the phone", async () => {
  const { phone } = await createSyncedPhone();
  const { drafts } = phone.session;
  await phone.sessionManager.signOut();

  await expect(
    drafts.saveDraft("attempt:1", { note: "Blue tarp" }),
  ).rejects.toThrow("signed out");

  expect(phone.adapters.storage.values.size).toBe(0);
});
