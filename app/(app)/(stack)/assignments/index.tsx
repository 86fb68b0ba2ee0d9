import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { AssignmentListScreen } from "@/components/assignments/list/AssignmentListScreen";
import { listParamsSchema } from "@/lib/assignmentList/filters";

export default function AssignmentListRoute(): ReactNode {
  const { select, ...listParams } = useLocalSearchParams();
  const params = {
    ...listParamsSchema.parse(listParams),
    startsInSelectionMode: select === "1",
  };
  return <AssignmentListScreen key={JSON.stringify(params)} {...params} />;
}
