import {
  createContractCompany,
  SERVER_KINDS,
} from "@/test/contract/contractClient";

const ACCEPT_ANY_STATUS = { validateStatus: () => true };

describe.each(SERVER_KINDS)("accounts on the %s server", (serverKind) => {
  test("the fifth wrong password locks the account for 15 minutes", async () => {
    const { publicApi, agent, getServerTimeMs } =
      await createContractCompany(serverKind);
    const { username } = agent.user;
    const startedAtMs = await getServerTimeMs();

    const responses = [];
    for (const password of [
      ...Array(5).fill("incorrect-1"),
      agent.user.password,
    ]) {
      responses.push(
        await publicApi.post(
          "/auth/login",
          { username, password },
          ACCEPT_ANY_STATUS,
        ),
      );
    }

    expect(responses.map(({ status }) => status)).toEqual([
      401, 401, 401, 401, 423, 423,
    ]);
    const { code, locked_until } = responses.at(-1)!.data;
    expect(code).toBe("account_locked");
    const lockedAtMs = Date.parse(locked_until) - 15 * 60_000;
    expect(lockedAtMs).toBeGreaterThanOrEqual(startedAtMs);
    expect(lockedAtMs).toBeLessThanOrEqual(await getServerTimeMs());
  });

  test("a token is rejected after sign-out", async () => {
    const { agent } = await createContractCompany(serverKind);

    await agent.api.post("/auth/logout");

    await expect(agent.pullChanges()).rejects.toMatchObject({
      response: { status: 401, data: { code: "unauthenticated" } },
    });
  });

  test("a device that signed in before a revocation is told to erase", async () => {
    const { publicApi, manager, agent } =
      await createContractCompany(serverKind);
    const request = { user_id: agent.user.id, devices_revoked_at: null };
    await publicApi.post("/auth/device-check", request);

    await manager.api.post(`/team/${agent.user.id}/revoke-devices`);

    await expect(
      publicApi.post("/auth/device-check", request),
    ).rejects.toMatchObject({
      response: { status: 401, data: { code: "device_revoked" } },
    });
  });

  test("a reset request does not reveal whether the account exists", async () => {
    const { publicApi, agent } = await createContractCompany(serverKind);

    for (const address of [agent.user.email, "unknown@example.com"]) {
      expect(
        await publicApi.post("/auth/reset/request", {
          channel: "email",
          address,
        }),
      ).toMatchObject({
        status: 202,
        data: { message: "If an account matches, a code was sent" },
      });
    }
  });

  test("a reset with a code that was never sent is rejected", async () => {
    const { publicApi, agent } = await createContractCompany(serverKind);
    const request = {
      channel: "email",
      address: agent.user.email,
      code: "000000",
      new_password: "replacement-42",
    };

    expect(
      await publicApi.post("/auth/reset/confirm", request, ACCEPT_ANY_STATUS),
    ).toMatchObject({ status: 422, data: { code: "invalid_code" } });
  });
});
