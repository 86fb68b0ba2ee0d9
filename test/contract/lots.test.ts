import { secondsInDay } from "date-fns/constants";

import { createStorageLot } from "@/lib/accounts/storageLots";
import type { Schemas } from "@/lib/api/types";
import { hasOpenLotStay } from "@/lib/rules/lotState";
import { isDisposable } from "@/lib/rules/property";
import {
  buildFlagResolution,
  getUnresolvedFlags,
} from "@/lib/rules/statusRules";
import { createContractCompany } from "@/test/contract/contractClient";
import { applyOnBothSides } from "@/test/contract/predictions";
import {
  buildCreation,
  buildEvidenceDeletion,
  buildHookCreation,
  buildPhotoCreation,
  buildReleaseCreation,
} from "@/test/support/operationInputs";
import { shiftTime } from "@/test/support/realServer/devClient";

const at = "2027-01-08T03:15:00Z";

async function createCompanyWithLot() {
  const company = await createContractCompany();
  const { manager, id: assignment_id } = company;
  const lot = await createStorageLot(manager.api, { name: "Main lot" });
  const hook = buildHookCreation(assignment_id);
  const item = buildCreation("property_items", {
    assignment_id,
    description: "Umbrella",
  });
  return {
    ...company,
    hook,
    item,
    buildEvent: (event_type: Schemas["CustodyEventPayload"]["event_type"]) =>
      buildCreation("custody_events", {
        assignment_id,
        event_type,
        at,
        tow_id: hook.record_id,
        storage_lot_id: lot.id,
        key_count: 1,
      }),
    buildDisposition: (outcome: "disposed" | "voided") =>
      buildCreation("property_dispositions", {
        assignment_id,
        outcome,
        at,
        item_ids: [item.record_id],
        note: "Checked by the office",
      }),
    async signInAfter(dayCount: number) {
      await shiftTime(manager.user.company_id, dayCount * secondsInDay);
      return company.addDevice(manager.user);
    },
  };
}

test("a vehicle is checked in only after its hook", async () => {
  const { agent, hook, buildEvent } = await createCompanyWithLot();

  expect([
    await applyOnBothSides(agent, buildEvent("check_in")),
    await agent.pushOperation(hook),
    await applyOnBothSides(agent, buildEvent("check_in")),
  ]).toEqual(["vehicle_not_towed", "ok", "ok"]);
});

test("only a manager moves a vehicle", async () => {
  const { manager, agent, hook, buildEvent } = await createCompanyWithLot();
  await agent.pushOperations([hook, buildEvent("check_in")]);

  expect([
    await applyOnBothSides(agent, buildEvent("move")),
    await applyOnBothSides(manager, buildEvent("move")),
  ]).toEqual(["forbidden", "ok"]);
});

test("an agent takes the inventory of their own tow", async () => {
  const { agent, id, hook, item } = await createCompanyWithLot();
  await agent.pushOperation(hook);
  const inventory = buildCreation("property_inventories", {
    assignment_id: id,
    tow_id: hook.record_id,
    taken_at: at,
  });

  expect([
    await applyOnBothSides(agent, item),
    await applyOnBothSides(agent, inventory),
  ]).toEqual(["ok", "ok"]);
});

test("an agent cannot record a disposition", async () => {
  const { agent, hook, item, buildDisposition } = await createCompanyWithLot();
  await agent.pushOperations([hook, item]);

  expect(await applyOnBothSides(agent, buildDisposition("voided"))).toBe(
    "forbidden",
  );
});

test("an item can be edited until it has a disposition", async () => {
  const { manager, agent, id, hook, item, buildDisposition } =
    await createCompanyWithLot();
  await agent.pushOperations([hook, item]);
  const buildEdit = (bin: string) =>
    ({ ...item, op: "update", payload: { assignment_id: id, bin } }) as const;

  expect([
    await applyOnBothSides(agent, buildEdit("14")),
    await applyOnBothSides(manager, buildDisposition("voided")),
    await applyOnBothSides(agent, buildEdit("15")),
  ]).toEqual(["ok", "ok", "property_not_held"]);
});

test("the photo of an item cannot be deleted", async () => {
  const { agent, id, hook, item } = await createCompanyWithLot();
  const photo = buildPhotoCreation(id, { photo_type: "property" });
  const payload = { ...item.payload, photo_id: photo.record_id };
  await agent.pushOperations([hook, photo, { ...item, payload }]);

  expect(await applyOnBothSides(agent, buildEvidenceDeletion(photo))).toBe(
    "deletion_not_allowed",
  );
});

test.each([
  [59, false],
  [61, true],
])("disposal after %i days is allowed: %s", async (dayCount, expected) => {
  const { agent, id, hook, item, buildDisposition, signInAfter } =
    await createCompanyWithLot();
  await agent.pushOperations([hook, item]);
  const manager = await signInAfter(dayCount);
  const assignment = await manager.getAssignment(id);
  const { server_time } = await manager.pullChanges();

  const outcome = await manager.pushOperation(buildDisposition("disposed"));

  expect(outcome === "ok").toBe(expected);
  expect(
    isDisposable(
      assignment,
      assignment.property_items[0]!,
      Date.parse(server_time),
    ),
  ).toBe(expected);
});

test.each([
  ["stored", true],
  ["released", false],
])(
  "both sides keep an old Closed assignment with a %s vehicle: %s",
  async (state, expected) => {
    const { manager, id, hook, buildEvent, signInAfter } =
      await createCompanyWithLot();
    const releases = state === "released" ? [buildReleaseCreation(id)] : [];
    await manager.pushOperations([
      hook,
      buildEvent("check_in"),
      ...releases,
      buildEvent("move"),
    ]);
    await manager.updateAssignment(id, {
      status: "Closed",
      close_reason: "paid",
    });
    // A release from a lot is flagged, and an unresolved flag also keeps the assignment.
    for (const flag of getUnresolvedFlags(await manager.getAssignment(id)))
      await manager.pushOperation(buildFlagResolution(flag));

    const laterDevice = await signInAfter(40);

    expect((await laterDevice.pullChanges()).assignments).toHaveLength(
      Number(expected),
    );
    expect(hasOpenLotStay(await laterDevice.getAssignment(id))).toBe(expected);
  },
);
