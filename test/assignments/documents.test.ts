import { createApiClient } from "@/lib/api/client";
import { getRequestFailure } from "@/lib/api/requestFailure";
import {
  downloadDocument,
  getPropertyInventoryDownload,
  getRecoveryReportDownload,
} from "@/lib/assignments/documents";
import { createAssignmentFixture } from "@/test/support/fixtures";
import { settleRequest } from "@/test/support/httpResponses";
import { buildRecoveryWithEvidence } from "@/test/support/operationInputs";
import { createCompanyOnRealServer } from "@/test/support/realServer/testCompany";

test.each([getRecoveryReportDownload, getPropertyInventoryDownload])(
  "%p yields a PDF",
  async (getDownload) => {
    const { manager } = await createCompanyOnRealServer();
    const assignment = await manager.createAssignment();
    const { evidence, recovery } = buildRecoveryWithEvidence(assignment.id);
    await manager.pushOperations([...evidence, recovery]);

    const { bytes } = await downloadDocument(
      manager.api,
      getDownload(assignment),
    );

    expect(new TextDecoder().decode(bytes.slice(0, 5))).toBe("%PDF-");
  },
);

test("a rejection keeps the server's error code", async () => {
  const { manager } = await createCompanyOnRealServer();
  const download = getRecoveryReportDownload(await manager.createAssignment());

  const failure = await downloadDocument(manager.api, download).catch(
    getRequestFailure,
  );

  expect(failure).toMatchObject({ code: "nothing_to_report" });
});

test("a captive portal page is rejected as a document", async () => {
  const api = createApiClient({
    apiBaseUrl: "",
    httpAdapter: (config) => settleRequest(config, 200, "<html>"),
  });

  await expect(
    downloadDocument(api, getRecoveryReportDownload(createAssignmentFixture())),
  ).rejects.toThrow("must return application/pdf");
});
