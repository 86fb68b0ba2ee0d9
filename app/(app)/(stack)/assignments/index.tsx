import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { AssignmentListScreen } from "@/components/assignments/list/AssignmentListScreen";
import { FocusedStateProvider } from "@/context/FocusedStateContext";
import { listParamsSchema } from "@/lib/assignments/filters";

export default function AssignmentListRoute(): ReactNode {
  const { select, ...listParams } = useLocalSearchParams();
  const params = {
    ...listParamsSchema.parse(listParams),
    startsInSelectionMode: select === "1",
  };
  return (
    <FocusedStateProvider>
      <AssignmentListScreen key={JSON.stringify(params)} {...params} />
    </FocusedStateProvider>
  );
}
