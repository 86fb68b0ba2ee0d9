import { act, screen, waitFor } from "@testing-library/react-native";

import { REQUEST_TIMEOUT_MS } from "@/constants/sync";
import { createConditionReportFixture } from "@/test/support/fixtures";
import { settleRequest } from "@/test/support/httpResponses";
import { pressButton } from "@/test/support/pressButton";
import { renderAssignmentScreen } from "@/test/support/renderAssignmentScreen";

const RENDERING_DURATION_MS = 60_000;

async function requestSlowDocument() {
  const { phone, url } = await renderAssignmentScreen("", {
    getOverrides: () => ({
      condition_reports: [createConditionReportFixture({ state: "submitted" })],
    }),
  });
  const documentUrl = `${url}/property-inventory`;
  phone.network.interceptRequests(documentUrl, async (config) => {
    await new Promise((resolve) => setTimeout(resolve, RENDERING_DURATION_MS));
    const response = await settleRequest(config, 200, new ArrayBuffer(8));
    return { ...response, headers: { "content-type": "application/pdf" } };
  });
  await pressButton(/^Property inventory/);
  await waitFor(() =>
    expect(phone.network.getRequests(documentUrl)).toHaveLength(1),
  );
  const request = phone.network.getRequests(documentUrl)[0]!;

  function reportProgress(progress: number) {
    const event = { loaded: 1, bytes: 1, lengthComputable: true, progress };
    act(() => request.onDownloadProgress!(event));
  }

  return { documents: phone.adapters.documents, request, reportProgress };
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

test("a document that takes a minute to render is shared", async () => {
  const { documents } = await requestSlowDocument();

  await advanceTime(RENDERING_DURATION_MS);

  expect(documents.sharedDocuments).toHaveLength(1);
  expect(screen.queryByText("Preparing the file…")).toBeNull();
});

test("the sheet shows the rendering, then the fraction downloaded", async () => {
  const { reportProgress } = await requestSlowDocument();
  expect(screen.getByText("Preparing the file…")).toBeOnTheScreen();

  reportProgress(0.4);

  expect(screen.getByText("Downloading… 40%")).toBeOnTheScreen();
});

test("Cancel aborts the request, and reports no failure", async () => {
  const { request } = await requestSlowDocument();

  await pressButton("Cancel");
  await advanceTime(0);

  expect(request.signal?.aborted).toBe(true);
  expect(screen.queryByText(/Preparing the file|Try again/)).toBeNull();
});

test("a download that stalls fails at the usual timeout", async () => {
  const { reportProgress } = await requestSlowDocument();
  reportProgress(0.4);

  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(screen.getByText("Try again")).toBeOnTheScreen();
});
