import { createStorageLot } from "@/lib/accounts/storageLots";
import type { OperationInput } from "@/lib/api/types";
import { countHolds, getReleaseState } from "@/lib/rules/releaseState";
import { createContractCompany } from "@/test/contract/contractClient";
import { applyOnBothSides } from "@/test/contract/predictions";
import {
  buildAssignmentUpdate,
  buildCreation,
  buildHookCreation,
  buildPhotoCreation,
} from "@/test/support/operationInputs";
import { buildAuthorizationInput } from "@/test/support/releaseInputs";

const at = "2027-01-08T03:15:00Z";

async function createStoredVehicle() {
  const company = await createContractCompany();
  const { manager, agent, id } = company;
  const lot = await createStorageLot(manager.api, { name: "Main lot" });
  const hook = buildHookCreation(id);
  const towId = hook.record_id;
  const image = buildPhotoCreation(id, { photo_type: "signature" });
  const authorization = buildAuthorizationInput(id, towId);
  const placement = {
    assignment_id: id,
    tow_id: towId,
    storage_lot_id: lot.id,
    key_count: 1,
    at,
  };
  await agent.pushOperation(hook);
  await agent.pushOperation(
    buildCreation("custody_events", {
      ...placement,
      event_type: "check_in" as const,
    }),
  );
  await manager.pushOperation(image);
  const operations = {
    authorization,
    replacement: buildAuthorizationInput(id, towId),
    expiredAuthorization: {
      ...authorization,
      payload: { ...authorization.payload, expires_on: "2020-01-18" },
    },
    revocation: {
      table: "release_authorizations",
      op: "update",
      record_id: authorization.record_id,
      payload: { assignment_id: id, reason: "Payment bounced" },
    },
    hold: buildAssignmentUpdate({ id, version: 1 }, { status: "OnHold" }),
    close: buildAssignmentUpdate(
      { id, version: 1 },
      { status: "Closed", close_reason: "paid" },
    ),
    restriction: buildCreation("assignment_restrictions", {
      assignment_id: id,
      kind: "bankruptcy" as const,
    }),
    transfer: buildCreation("custody_events", {
      ...placement,
      event_type: "transfer" as const,
    }),
    reversal: buildCreation("custody_events", {
      ...placement,
      event_type: "reversal" as const,
    }),
    checkIn: buildCreation("custody_events", {
      ...placement,
      event_type: "check_in" as const,
    }),
    handover: buildCreation("handovers", {
      ...placement,
      authorization_id: authorization.record_id,
      recipient_type: "debtor" as const,
      recipient_name: "Ana Delgado",
      id_document_type: "passport" as const,
      asset_check_method: "description" as const,
      observed_identifier: "",
      signature_photo_id: image.record_id,
      photo_ids: [],
      confirmed_at: null,
    }),
  } satisfies Record<string, OperationInput>;
  return { ...company, operations };
}

test("only a manager authorizes, revokes and hands over", async () => {
  const { manager, agent, operations } = await createStoredVehicle();

  for (const name of ["authorization", "revocation", "handover"] as const) {
    expect([
      await applyOnBothSides(agent, operations[name]),
      await applyOnBothSides(manager, operations[name]),
    ]).toEqual(["forbidden", "ok"]);
  }
});

test("a second hold is recorded if an authorization followed the first", async () => {
  const { manager, id, operations } = await createStoredVehicle();
  const { authorization, hold } = operations;
  await manager.pushOperation(hold);
  await manager.pushOperation({
    ...authorization,
    payload: { ...authorization.payload, known_hold_count: 1 },
  });

  await applyOnBothSides(manager, hold);

  expect(countHolds(await manager.getAssignment(id))).toBe(2);
});

test.each([
  ["missing", []],
  ["valid", ["authorization", "close"]],
  ["expired", ["expiredAuthorization"]],
  ["replaced", ["authorization", "replacement"]],
  ["revoked", ["authorization", "revocation"]],
  ["held", ["hold", "authorization"]],
  ["held", ["authorization", "close", "restriction"]],
  ["held", ["authorization", "close", "hold"]],
  ["not_stored", ["authorization", "transfer"]],
  ["not_stored", ["authorization", "reversal"]],
  ["held", ["authorization", "reversal", "checkIn"]],
  ["handed_over", ["authorization", "handover"]],
] as const)(
  "the release state is %s after %j",
  async (expectedState, names) => {
    const { manager, id, operations } = await createStoredVehicle();
    const authorization_id = operations.authorization.record_id;
    for (const name of names) await manager.pushOperation(operations[name]);

    const { data } = await manager.api.post(
      `/assignments/${id}/release-checks`,
      { authorization_id },
    );

    expect([
      data.state,
      getReleaseState(
        data.assignment,
        authorization_id,
        Date.parse(data.checked_at),
      ),
    ]).toEqual([expectedState, expectedState]);
  },
);
