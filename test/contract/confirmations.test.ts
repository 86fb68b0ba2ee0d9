import { randomUUID } from "node:crypto";

import type { Schemas } from "@/lib/api/types";
import {
  type ContractCompany,
  createContractCompany,
  SERVER_KINDS,
} from "@/test/contract/contractClient";

async function confirmAsAgent({ agent, id }: ContractCompany) {
  const response = await agent.api.post<Schemas["ConfirmationResponse"]>(
    `/assignments/${id}/confirmations`,
    { id: randomUUID() },
  );
  return response.data.confirmation;
}

describe.each(SERVER_KINDS)("confirmations on the %s server", (serverKind) => {
  test.each([
    [{ notes: "Gate code 4471" }, "active"],
    [{ status: "OnHold" }, "on_hold"],
    [{ status: "Closed", close_reason: "paid" }, "closed"],
  ] as const)("after %j the result is %s", async (changes, expectedResult) => {
    const company = await createContractCompany(serverKind);
    await company.manager.updateAssignment(company.id, changes);

    expect((await confirmAsAgent(company)).result).toBe(expectedResult);
  });

  test("a former agent gets 404", async () => {
    const company = await createContractCompany(serverKind);
    await company.manager.updateAssignment(company.id, { agent_id: null });

    await expect(confirmAsAgent(company)).rejects.toMatchObject({
      response: { status: 404, data: { code: "not_found" } },
    });
  });

  test("a later hold voids the confirmation", async () => {
    const company = await createContractCompany(serverKind);
    await confirmAsAgent(company);

    await company.manager.updateAssignment(company.id, { status: "OnHold" });

    const { assignment_confirmations } = await company.agent.getAssignment(
      company.id,
    );
    expect(assignment_confirmations).toMatchObject([
      { voided_at: expect.any(String) },
    ]);
  });
});
