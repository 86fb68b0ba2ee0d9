import { createApiClient } from "@/lib/api/client";
import { sendWriteRequest, UnknownOutcomeError } from "@/lib/api/writeRequests";
import { FakeApiError } from "@/test/fake-server/FakeApiError";
import { FakeServer } from "@/test/fake-server/FakeServer";
import { createInMemorySyncAdapters } from "@/test/support/createInMemorySyncAdapters";
import { FakeNetwork } from "@/test/support/FakeNetwork";

function createWriter() {
  const server = new FakeServer();
  server.addRoute("PATCH /company", () => ({ name: "Renamed" }));
  const network = new FakeNetwork(server);
  const api = createApiClient(createInMemorySyncAdapters(network));
  return {
    network,
    sendRequest: () =>
      sendWriteRequest(api, { method: "patch", url: "/company" }),
  };
}

test("without a connection, the write is never sent", async () => {
  const { network, sendRequest } = createWriter();
  network.isOffline = true;

  await expect(sendRequest()).rejects.not.toBeInstanceOf(UnknownOutcomeError);
  expect(network.getRequests("/company")).toEqual([]);
});

test("a lost response leaves the outcome unknown", async () => {
  const { network, sendRequest } = createWriter();
  network.loseNextResponse("/company");

  await expect(sendRequest()).rejects.toBeInstanceOf(UnknownOutcomeError);
});

test.each([500, 503, 504])(
  "status %d leaves the outcome unknown",
  async (status) => {
    const { network, sendRequest } = createWriter();
    network.stubResponses("/company", status);

    await expect(sendRequest()).rejects.toBeInstanceOf(UnknownOutcomeError);
  },
);

test("a rejection keeps its response", async () => {
  const { network, sendRequest } = createWriter();
  network.stubResponses("/company", 403, new FakeApiError("forbidden").body);

  await expect(sendRequest()).rejects.toMatchObject({
    response: { status: 403 },
  });
});

test("a proxy that restricts /health does not block the write", async () => {
  const { network, sendRequest } = createWriter();
  network.stubResponses("/health", 403);

  expect(await sendRequest()).toEqual({ name: "Renamed" });
});
