import { randomUUID } from "node:crypto";

import type { OperationInput } from "@/lib/api/types";
import {
  buildRunListUpdate,
  listMoves,
} from "@/lib/runLists/runListOperations";
import type { OfflineState } from "@/lib/store/types";
import {
  type ContractCompany,
  createContractCompany,
} from "@/test/contract/contractClient";
import { getPredictableValues } from "@/test/contract/predictions";
import {
  buildAssignmentCreation,
  buildAssignmentDeletion,
  buildAssignmentUpdate,
  buildAttemptCreation,
  buildCreation,
  buildEvidenceDeletion,
  buildPhotoCreation,
  buildRecoveryCreation,
  buildRecoveryWithEvidence,
  buildReportCreation,
  buildRunListCreation,
  buildSignatureCreations,
} from "@/test/support/operationInputs";
import { TestPhone } from "@/test/support/TestPhone";

const VIN = "1HGCM82633A004352";
const at = new Date().toISOString();

function getPredictableRecords({
  assignments,
  runLists,
  holdAlerts,
}: OfflineState) {
  const records = Object.fromEntries<object>([
    ...assignments,
    ...runLists,
    ...holdAlerts,
  ]);
  return getPredictableValues(records);
}

function buildConfirmation(assignment_id: string) {
  return buildCreation("assignment_confirmations", {
    assignment_id,
    contact_name: "Morgan",
    confirmed_at: at,
  });
}

function buildDamageItem(photo_id: string) {
  return {
    id: randomUUID(),
    area: "Hood",
    severity: "minor" as const,
    photo_id,
  };
}

type Scenario = [
  name: string,
  role: "agent" | "manager",
  buildInputs: (company: ContractCompany) => Promise<OperationInput[]>,
];

const SCENARIOS: Scenario[] = [
  [
    "creating and editing an assignment",
    "manager",
    async () => {
      const creation = buildAssignmentCreation();
      return [
        creation,
        buildAssignmentUpdate(
          { id: creation.record_id, version: 1 },
          { plate: "ABC123", vin: null },
        ),
      ];
    },
  ],
  [
    "a hold that voids a confirmation",
    "manager",
    async ({ agent, id }) => {
      await agent.pushOperation(buildConfirmation(id));
      return [
        buildAssignmentUpdate(
          { id, version: 1 },
          { status: "OnHold", status_note: "Paid" },
        ),
      ];
    },
  ],
  [
    "a second hold and a release",
    "manager",
    async ({ manager, id }) => {
      await manager.updateAssignment(id, { status: "OnHold" });
      return [
        buildAssignmentUpdate(
          { id, version: 2 },
          { status: "OnHold", status_note: "Bankruptcy filed" },
        ),
        buildAssignmentUpdate({ id, version: 2 }, { status: "Open" }),
      ];
    },
  ],
  [
    "a stale hold with an edit",
    "manager",
    async ({ agent, id }) => {
      await agent.updateAssignment(id, { notes: "In the garage" });
      return [
        buildAssignmentUpdate(
          { id, version: 1 },
          { status: "OnHold", notes: "Paid" },
        ),
      ];
    },
  ],
  [
    "closing, reassigning and deleting listed stops",
    "manager",
    async ({ agent, otherAgent, addAssignment, id }) => {
      const [reassignedId, deletedId] = [
        await addAssignment(),
        await addAssignment(),
      ];
      await agent.pushOperation(
        buildRunListCreation([deletedId, reassignedId, id]),
      );
      return [
        buildAssignmentUpdate(
          { id, version: 1 },
          { status: "Closed", close_reason: "paid" },
        ),
        buildAssignmentUpdate(
          { id: reassignedId, version: 1 },
          { agent_id: otherAgent.user.id },
        ),
        buildAssignmentDeletion(deletedId),
      ];
    },
  ],
  [
    "resolving a flag",
    "manager",
    async ({ agent, id }) => {
      await agent.pushOperation(buildRecoveryCreation(id));
      const [note] = (await agent.getAssignment(id)).timeline_notes;
      return [
        {
          table: "timeline_notes",
          op: "update",
          record_id: note!.id,
          payload: { assignment_id: id, is_resolved: true },
        },
      ];
    },
  ],
  [
    "a located attempt that is then deleted",
    "agent",
    async ({ id }) => {
      const attempt = buildAttemptCreation(id, { result: "asset_located" });
      return [
        buildAttemptCreation(id),
        attempt,
        buildEvidenceDeletion(attempt),
      ];
    },
  ],
  [
    "captioning one photo and deleting a linked one",
    "agent",
    async ({ id }) => {
      const [captioned, deleted] = [
        buildPhotoCreation(id),
        buildPhotoCreation(id),
      ];
      return [
        captioned,
        deleted,
        {
          ...captioned,
          op: "update",
          payload: { assignment_id: id, caption: "Front" },
        },
        buildAttemptCreation(id, { photo_id: deleted.record_id }),
        buildReportCreation(id, {
          state: "draft",
          damage_items: [buildDamageItem(deleted.record_id)],
        }),
        buildEvidenceDeletion(deleted),
      ];
    },
  ],
  [
    "submitting a draft with damage and a signature",
    "agent",
    async ({ id }) => {
      const photo = buildPhotoCreation(id);
      const [image, signature] = buildSignatureCreations(id);
      const draft = buildReportCreation(id, {
        state: "draft",
        damage_items: [buildDamageItem(photo.record_id)],
      });
      const payload = {
        ...draft.payload,
        state: "submitted" as const,
        signature_ids: [signature.record_id],
      };
      return [
        photo,
        draft,
        buildReportCreation(id, { state: "draft" }),
        image,
        signature,
        { ...draft, op: "update", payload },
      ];
    },
  ],
  [
    "deleting a draft",
    "agent",
    async ({ id }) => {
      const photo = buildPhotoCreation(id);
      const draft = buildReportCreation(id, {
        state: "draft",
        damage_items: [buildDamageItem(photo.record_id)],
      });
      return [photo, draft, buildEvidenceDeletion(draft)];
    },
  ],
  [
    "a run list and a whole recovery",
    "agent",
    async ({ addAssignment, id }) => {
      const { evidence, recovery } = buildRecoveryWithEvidence(id);
      return [
        buildRunListCreation([await addAssignment(), id]),
        buildConfirmation(id),
        buildCreation("vin_verifications", {
          assignment_id: id,
          method: "typed" as const,
          observed_vin: VIN.slice(-6),
          expected_vin: VIN,
          at,
        }),
        buildCreation("tow_events", {
          assignment_id: id,
          event_type: "hooked" as const,
          at,
        }),
        ...evidence,
        recovery,
        buildCreation("police_notifications", {
          assignment_id: id,
          agency: "Example Police",
          notified_at: at,
        }),
      ];
    },
  ],
  [
    "work on a held assignment",
    "agent",
    async ({ manager, agent, id }) => {
      await manager.updateAssignment(id, { status: "OnHold" });
      const [holdAlert] = (await agent.pullChanges()).hold_alerts;
      const { evidence, recovery } = buildRecoveryWithEvidence(id);
      return [
        buildRunListCreation([id]),
        buildConfirmation(id),
        buildAttemptCreation(id, { result: "asset_located" }),
        buildAssignmentUpdate({ id, version: 1 }, { notes: "Stale" }),
        ...evidence,
        recovery,
        {
          table: "hold_alerts",
          op: "update",
          record_id: holdAlert!.id,
          payload: { acknowledged_at: at },
        },
      ];
    },
  ],
  [
    "reordering one run list and deleting another",
    "agent",
    async ({ agent, addAssignment, id }) => {
      const [reordered, deleted] = [
        buildRunListCreation([id, await addAssignment(), id]),
        buildRunListCreation([id]),
      ];
      await agent.pushOperations([reordered, deleted]);
      return [
        buildRunListUpdate(reordered.record_id, {
          moves: [{ assignment_id: id, position: 9 }],
        }),
        { table: "run_lists", op: "delete", record_id: deleted.record_id },
        buildRunListUpdate(deleted.record_id, { name: "East side" }),
      ];
    },
  ],
  [
    "renaming a run list, and adding, removing, moving and visiting its stops",
    "agent",
    async ({ addAssignment, id }) => {
      const [removedId, addedId] = [
        await addAssignment(),
        await addAssignment(),
      ];
      const creation = buildRunListCreation([removedId, id]);
      const run_list_id = creation.record_id;
      return [
        creation,
        ...[
          { name: "East side", selected_at: at },
          { added_assignment_ids: [id, addedId, addedId] },
          { removed_assignment_ids: [removedId] },
          { moves: listMoves([addedId, removedId, id]) },
        ].map((changes) => buildRunListUpdate(run_list_id, changes)),
        buildAttemptCreation(id, { run_list_id }),
      ];
    },
  ],
];

test.each(SCENARIOS)(
  "the offline view equals the server's result after %s",
  async (_, role, buildInputs) => {
    const company = await createContractCompany();
    const inputs = await buildInputs(company);
    const phone = new TestPhone(company.connection);
    await phone.signIn(company[role].login);
    phone.network.isOffline = true;
    await phone.session.enqueueOperations(inputs);
    const offlineState = phone.state;

    phone.network.isOffline = false;
    await phone.session.syncNow();

    // Only the server creates hold alerts.
    const holdAlerts = new Map(
      [...phone.state.holdAlerts].filter(([id]) =>
        offlineState.holdAlerts.has(id),
      ),
    );
    expect(offlineState.queuedOperations).toHaveLength(inputs.length);
    expect(
      phone.state.queuedOperations.filter(({ state }) => state === "pending"),
    ).toEqual([]);
    expect(getPredictableRecords(offlineState)).toEqual(
      getPredictableRecords({ ...phone.state, holdAlerts }),
    );
  },
);
