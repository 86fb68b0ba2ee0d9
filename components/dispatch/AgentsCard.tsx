import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { AgentWorkloadRow } from "@/components/dispatch/AgentWorkloadRow";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useAgentShifts } from "@/hooks/shifts/useAgentShifts";
import { useTeam } from "@/hooks/team/useTeam";
import type { Board } from "@/lib/dispatch/board";
import { sumWorkload } from "@/lib/dispatch/statistics";
import { describeLastSync } from "@/lib/team/openWork";

export function AgentsCard({
  board: { agentWorkloads, serverNowMs },
}: {
  board: Board;
}): ReactNode {
  const router = useRouter();
  const shifts = useAgentShifts();
  const teamQuery = useTeam();
  // After a failed request, stale sync times would make connected agents appear offline.
  const members = teamQuery.isSuccess ? teamQuery.data : [];
  const maxWorkload = Math.max(
    1,
    ...agentWorkloads.map(({ statusCounts }) => sumWorkload(statusCounts)),
  );
  return (
    <Card title="Agents">
      {agentWorkloads.map(({ agent, statusCounts }) => {
        const member = members.find(({ id }) => id === agent.id);
        return (
          <AgentWorkloadRow
            key={agent.id}
            agent={agent}
            lastSyncText={member && describeLastSync(member, serverNowMs)}
            shift={shifts?.get(agent.id)}
            maxWorkload={maxWorkload}
            {...statusCounts}
          />
        );
      })}
      {agentWorkloads.length === 0 && (
        <>
          <Text variant="caption">
            Agents show up here once they accept your invitation.
          </Text>
          <Button
            label="Invite an agent"
            icon="person-add"
            variant="secondary"
            size="small"
            onPress={() => router.navigate("/team")}
          />
        </>
      )}
    </Card>
  );
}
