import {
  RULE_PRESETS,
  saveJurisdictionRule,
} from "@/lib/accounts/jurisdictionRules";
import type { Company, Schemas } from "@/lib/api/types";
import { STATE_OPTIONS } from "@/lib/location/states";
import { listOpenNotices } from "@/lib/rules/notices";
import { createContractCompany } from "@/test/contract/contractClient";
import { applyOnBothSides } from "@/test/contract/predictions";
import {
  buildCreation,
  buildHookCreation,
  buildRecoveryWithEvidence,
} from "@/test/support/operationInputs";

const CALIFORNIA = { state_code: "CA", time_zone: "America/Los_Angeles" };
const NEVADA = { state_code: "NV", time_zone: "America/Los_Angeles" };
const RULE_WITHOUT_NOTICES = {
  police_deadline_minutes: null,
  property_retention_days: 45,
};

async function createCompanyWithRule(rule: Schemas["JurisdictionRuleChanges"]) {
  const users = await createContractCompany();
  await saveJurisdictionRule(users.manager.api, "CA", rule);
  const { data: company } = await users.manager.api.patch<Company>(
    "/company",
    {},
  );
  return { ...users, company };
}

test("the server accepts every state that the app offers", async () => {
  const { manager } = await createContractCompany();

  for (const { value } of STATE_OPTIONS)
    await saveJurisdictionRule(manager.api, value, {});

  const { data } = await manager.api.patch<Company>("/company", {});
  expect(data.jurisdiction_rules).toHaveLength(52);
});

test.each([CALIFORNIA, NEVADA])(
  "a hook in $state_code and its recovery get the same rule on both sides",
  async (locality) => {
    const { agent, id, company } =
      await createCompanyWithRule(RULE_WITHOUT_NOTICES);
    const { evidence, recovery } = buildRecoveryWithEvidence(id);
    await agent.pushOperations(evidence);

    const outcomes = [
      await applyOnBothSides(agent, buildHookCreation(id, locality), company),
      await applyOnBothSides(
        agent,
        { ...recovery, payload: { ...recovery.payload, ...CALIFORNIA } },
        company,
      ),
    ];

    expect(outcomes).toEqual(["ok", "ok"]);
  },
);

test.each([
  ["manager", CALIFORNIA, "ok"],
  ["manager", NEVADA, "ok"],
  ["agent", CALIFORNIA, "forbidden"],
] as const)(
  "a correction by the %s to %j is %s",
  async (role, locality, expected) => {
    const { id, company, ...users } =
      await createCompanyWithRule(RULE_WITHOUT_NOTICES);
    const hook = buildHookCreation(id);
    await users.agent.pushOperation(hook);
    const correction = buildCreation("tow_jurisdictions", {
      assignment_id: id,
      tow_id: hook.record_id,
      ...locality,
    });

    expect(await applyOnBothSides(users[role], correction, company)).toBe(
      expected,
    );
  },
);

test("a notice is sent and reverted alike on both sides", async () => {
  const { manager, id } = await createCompanyWithRule(RULE_PRESETS.CA!.values);
  await manager.pushOperation(buildHookCreation(id, CALIFORNIA));
  const listNotices = async () =>
    listOpenNotices(await manager.getAssignment(id));
  const fields = {
    assignment_id: id,
    notice_id: (await listNotices())[0]!.id,
    at: "2027-01-08T03:15:00Z",
  };
  const sending = buildCreation("notice_events", {
    ...fields,
    event_type: "sent",
    delivery_method: "fax",
  });
  const reversal = buildCreation("notice_events", {
    ...fields,
    event_type: "reverted",
    reverted_event_id: sending.record_id,
  });

  await applyOnBothSides(manager, sending);
  expect(await listNotices()).toHaveLength(2);
  await applyOnBothSides(manager, reversal);
  expect(await listNotices()).toHaveLength(3);
});
