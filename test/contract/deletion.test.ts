import { postPhotoFile } from "@/lib/api/syncRequests";
import {
  createContractCompany,
  SERVER_KINDS,
} from "@/test/contract/contractClient";
import { InMemoryPhotoFileStore } from "@/test/support/InMemoryPhotoFileStore";
import {
  buildAssignmentDeletion,
  buildAttemptCreation,
  buildEvidenceDeletion,
  buildPhotoCreation,
  buildReportCreation,
  buildSignatureCreations,
} from "@/test/support/operationInputs";

const DELETABLE_EVIDENCE = [
  ["a new attempt", (id: string) => buildAttemptCreation(id)],
  ["an unsent photo", (id: string) => buildPhotoCreation(id)],
  [
    "a draft report",
    (id: string) => buildReportCreation(id, { state: "draft" }),
  ],
] as const;

describe.each(SERVER_KINDS)("deletion on the %s server", (serverKind) => {
  test("deleting an Open assignment sends its agent a tombstone and an alert", async () => {
    const { manager, agent, id } = await createContractCompany(serverKind);
    const { cursor } = await agent.pullChanges();

    await manager.pushOperation(buildAssignmentDeletion(id));

    expect(await agent.pullChanges(cursor)).toMatchObject({
      tombstones: [{ table: "assignments", record_id: id }],
      hold_alerts: [{ reason: "deleted" }],
    });
  });

  test("an agent cannot delete an assignment", async () => {
    const { agent, id } = await createContractCompany(serverKind);

    expect(await agent.pushOperation(buildAssignmentDeletion(id))).toBe(
      "forbidden",
    );
  });

  test.each(DELETABLE_EVIDENCE)(
    "an assignment with %s cannot be deleted",
    async (_, buildEvidence) => {
      const { manager, agent, id } = await createContractCompany(serverKind);
      await agent.pushOperation(buildEvidence(id));

      expect(await manager.pushOperation(buildAssignmentDeletion(id))).toBe(
        "deletion_not_allowed",
      );
    },
  );

  test.each(DELETABLE_EVIDENCE)(
    "the author can delete %s",
    async (_, buildEvidence) => {
      const { agent, id } = await createContractCompany(serverKind);
      const creation = buildEvidence(id);

      const results = await agent.pushOperations([
        creation,
        buildEvidenceDeletion(creation),
      ]);

      expect(results).toMatchObject([{ result: "ok" }, { result: "ok" }]);
      expect((await agent.getAssignment(id))[creation.table]).toEqual([]);
    },
  );

  test("a submitted report cannot be deleted", async () => {
    const { agent, id } = await createContractCompany(serverKind);
    const report = buildReportCreation(id);
    await agent.pushOperation(report);

    expect(await agent.pushOperation(buildEvidenceDeletion(report))).toBe(
      "deletion_not_allowed",
    );
  });

  test("a signature's image cannot be deleted", async () => {
    const { agent, id } = await createContractCompany(serverKind);
    const [image, signature] = buildSignatureCreations(id);
    await agent.pushOperations([image, signature]);

    expect(await agent.pushOperation(buildEvidenceDeletion(image))).toBe(
      "deletion_not_allowed",
    );
  });

  test("an uploaded photo cannot be deleted", async () => {
    const { agent, id } = await createContractCompany(serverKind);
    const photo = buildPhotoCreation(id);
    const photoFiles = new InMemoryPhotoFileStore();
    await photoFiles.saveJpeg("file:///cache/shot.jpg", "shot.jpg", 2048);
    await agent.pushOperation(photo);
    await postPhotoFile(
      agent.api,
      photo.record_id,
      await photoFiles.getUploadFile("shot.jpg"),
    );

    expect(await agent.pushOperation(buildEvidenceDeletion(photo))).toBe(
      "deletion_not_allowed",
    );
  });
});
