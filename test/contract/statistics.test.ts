import { subDays } from "date-fns/subDays";

import { MAX_DEVICE_TIME_AGE_DAYS } from "@/constants/limits";
import { getAttributedAgentId } from "@/lib/assignments/filters";
import { countDailyRecoveries } from "@/lib/dispatch/statistics";
import { toDateRange } from "@/lib/format/dateRanges";
import {
  setDisplayTimeZone,
  toDisplayDate,
} from "@/lib/format/displayTimeZone";
import { fetchStatistics } from "@/lib/statistics/requests";
import { createContractCompany } from "@/test/contract/contractClient";
import { buildRecoveryWithEvidence } from "@/test/support/operationInputs";

afterEach(() => setDisplayTimeZone(undefined));

test.each([
  [-30, 1],
  [3, 1],
  [MAX_DEVICE_TIME_AGE_DAYS - 1, 0],
  [MAX_DEVICE_TIME_AGE_DAYS + 1, 1],
])(
  "the agent's chart and the server date a recovery of %d days ago alike",
  async (ageDays, expectedTotal) => {
    const { manager, agent, id, getServerTimeMs } =
      await createContractCompany();
    const { evidence, recovery } = buildRecoveryWithEvidence(id);
    recovery.payload.recovered_at = subDays(
      await getServerTimeMs(),
      ageDays,
    ).toISOString();
    await agent.pushOperations([...evidence, recovery]);
    setDisplayTimeZone((await manager.pullChanges()).company?.time_zone);
    const assignment = await manager.getAssignment(id);
    const days = countDailyRecoveries([assignment], await getServerTimeMs());

    const serverCounts = await Promise.all(
      days.map(async ({ dayStartMs }) => {
        const day = toDisplayDate(dayStartMs);
        const { figures } = await fetchStatistics(manager.api, {
          ...toDateRange(day, day),
          agent_id: getAttributedAgentId(assignment)!,
        });
        return figures.recovered.value;
      }),
    );

    expect(serverCounts).toEqual(days.map((day) => day.recoveryCount));
    expect(serverCounts.filter(Boolean)).toHaveLength(expectedTotal);
  },
);
