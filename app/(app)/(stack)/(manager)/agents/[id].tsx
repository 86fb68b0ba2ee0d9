import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { AgentScreen } from "@/components/agents/AgentScreen";

export default function AgentRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AgentScreen key={id} agentId={id} />;
}
