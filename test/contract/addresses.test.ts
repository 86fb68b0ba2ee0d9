import { randomUUID } from "node:crypto";

import { MAX_ADDRESSES_PER_ASSIGNMENT } from "@/constants/limits";
import {
  buildAddressCreation,
  buildAddressDeletion,
  buildAddressUpdate,
} from "@/lib/addresses/addressForm";
import { applyRunListOperation } from "@/lib/store/pending/runListOperations";
import { createContractCompany } from "@/test/contract/contractClient";
import {
  applyOnBothSides,
  updateOnBothSides,
} from "@/test/contract/predictions";
import {
  buildCreation,
  buildRunListCreation,
} from "@/test/support/operationInputs";

const PIN = { lat: 39.96, lng: -83.01 };
const VACANT = { verification_status: "bad", bad_reason: "vacant" } as const;

function buildWorkAddress(assignment_id: string) {
  return buildAddressCreation(randomUUID(), {
    assignment_id,
    address_type: "work",
    address_text: "300 Kiln Rd, Tempe, AZ 85281",
    ...PIN,
  });
}

async function createCompanyWithAddresses() {
  const company = await createContractCompany();
  const { manager, id } = company;
  await applyOnBothSides(manager, buildWorkAddress(id));
  const [home, work] = (await manager.getAssignment(id)).assignment_addresses;
  return { ...company, home: home!, work: work! };
}

test("an agent pins, rejects and restores the primary address", async () => {
  const { agent, home } = await createCompanyWithAddresses();

  for (const changes of [
    PIN,
    VACANT,
    { verification_status: "verified", notes: "Gate 4471" },
    { lat: null, lng: null, address_type: "relative" },
  ] as const) {
    const update = buildAddressUpdate(home, changes);
    expect(await applyOnBothSides(agent, update)).toBe("ok");
  }
});

test.each([
  ["100 EXAMPLE STREET #4, Columbus, OH 43215", "ok"],
  ["100 Example St, Columbus, OH 43215", "ok"],
  ["4 Example Street #100, Columbus, OH 43215", "conflict"],
  ["9 Oak St, Mesa, AZ 85204", "conflict"],
])(
  "after the address becomes %s, a change of the old one is %s",
  async (address, expectedOutcome) => {
    const { manager, agent, id, home } = await createCompanyWithAddresses();
    await applyOnBothSides(agent, buildAddressUpdate(home, PIN));
    await updateOnBothSides(manager, id, { address });

    expect(
      await applyOnBothSides(agent, buildAddressUpdate(home, VACANT)),
    ).toBe(expectedOutcome);
  },
);

test.each([
  ["agent", "forbidden"],
  ["manager", "ok"],
] as const)(
  "rewriting and removing the office's address by the %s is %s",
  async (role, expectedOutcome) => {
    const { work, ...devices } = await createCompanyWithAddresses();

    for (const operation of [
      buildAddressUpdate(work, { address_text: "9 Oak St" }),
      buildAddressDeletion(work),
    ])
      expect(await applyOnBothSides(devices[role], operation)).toBe(
        expectedOutcome,
      );
  },
);

test("an attempt may name any address, a missing one or none", async () => {
  const { agent, id, work } = await createCompanyWithAddresses();

  for (const address_id of [work.id, randomUUID(), null]) {
    const attempt = buildCreation("attempts", {
      assignment_id: id,
      result: "no_contact",
      at: new Date().toISOString(),
      address_id,
    });
    expect(await applyOnBothSides(agent, attempt)).toBe("ok");
  }
});

test("an address past the limit is rejected", async () => {
  const { agent, id } = await createContractCompany();
  for (let count = 1; count < MAX_ADDRESSES_PER_ASSIGNMENT; count += 1)
    expect(await agent.pushOperation(buildWorkAddress(id))).toBe("ok");

  expect(await applyOnBothSides(agent, buildWorkAddress(id))).toBe(
    "limit_exceeded",
  );
});

test.each([true, false])(
  "a stop names an address only if that exists (%s)",
  async (isStored) => {
    const { agent, id, work } = await createCompanyWithAddresses();
    const address_id = isStored ? work.id : randomUUID();
    const creation = buildRunListCreation([id], {
      stop_addresses: [{ assignment_id: id, address_id }],
    });

    const prediction = applyRunListOperation(
      undefined,
      { id: randomUUID(), ...creation },
      { user: agent.user, operationId: "", timestamp: "" },
      new Map([[id, await agent.getAssignment(id)]]),
    );
    await agent.pushOperation(creation);

    const { run_lists } = await agent.pullChanges();
    expect(prediction?.stops).toEqual(run_lists[0]?.stops);
    expect(prediction?.stops[0]?.address_id).toBe(isStored ? work.id : null);
  },
);
