import { postPhotoFile } from "@/lib/api/syncRequests";
import { createContractCompany } from "@/test/contract/contractClient";
import { applyOnBothSides } from "@/test/contract/predictions";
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

test("an agent cannot delete an assignment", async () => {
  const { agent, id } = await createContractCompany();

  expect(await applyOnBothSides(agent, buildAssignmentDeletion(id))).toBe(
    "forbidden",
  );
});

test.each([
  [1, "conflict"],
  [undefined, "conflict"],
  [2, "ok"],
])(
  "after another user's edit, a deletion with version %s has result %s",
  async (version, expectedResult) => {
    const { manager, agent, id } = await createContractCompany();
    await agent.updateAssignment(id, { notes: "Gate code 4411" });
    const deletion = { ...buildAssignmentDeletion(id), version };

    expect(await applyOnBothSides(manager, deletion)).toBe(expectedResult);
  },
);

test.each(DELETABLE_EVIDENCE)(
  "an assignment with %s cannot be deleted",
  async (_, buildEvidence) => {
    const { manager, agent, id } = await createContractCompany();
    await agent.pushOperation(buildEvidence(id));

    expect(await applyOnBothSides(manager, buildAssignmentDeletion(id))).toBe(
      "deletion_not_allowed",
    );
  },
);

test.each(DELETABLE_EVIDENCE)(
  "the author can delete %s",
  async (_, buildEvidence) => {
    const { agent, id } = await createContractCompany();
    const creation = buildEvidence(id);
    await agent.pushOperation(creation);

    expect(await applyOnBothSides(agent, buildEvidenceDeletion(creation))).toBe(
      "ok",
    );
    expect((await agent.getAssignment(id))[creation.table]).toEqual([]);
  },
);

test.each(DELETABLE_EVIDENCE)(
  "a manager cannot delete %s of an agent",
  async (_, buildEvidence) => {
    const { manager, agent, id } = await createContractCompany();
    const creation = buildEvidence(id);
    await agent.pushOperation(creation);

    expect(
      await applyOnBothSides(manager, buildEvidenceDeletion(creation)),
    ).toBe("forbidden");
  },
);

test("a submitted report cannot be deleted", async () => {
  const { agent, id } = await createContractCompany();
  const report = buildReportCreation(id);
  await agent.pushOperation(report);

  expect(await applyOnBothSides(agent, buildEvidenceDeletion(report))).toBe(
    "deletion_not_allowed",
  );
});

test("a signature's image cannot be deleted", async () => {
  const { agent, id } = await createContractCompany();
  const [image, signature] = buildSignatureCreations(id);
  await agent.pushOperations([image, signature]);

  expect(await applyOnBothSides(agent, buildEvidenceDeletion(image))).toBe(
    "deletion_not_allowed",
  );
});

test("an uploaded photo cannot be deleted", async () => {
  const { agent, id } = await createContractCompany();
  const photo = buildPhotoCreation(id);
  const photoFiles = new InMemoryPhotoFileStore();
  await photoFiles.saveJpeg("file:///cache/shot.jpg", "shot.jpg", 2048);
  await agent.pushOperation(photo);
  await postPhotoFile(
    agent.api,
    photo.record_id,
    await photoFiles.getUploadFile("shot.jpg"),
  );

  expect(await applyOnBothSides(agent, buildEvidenceDeletion(photo))).toBe(
    "deletion_not_allowed",
  );
});
