import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { AssignmentListScreen } from "@/components/assignments/list/AssignmentListScreen";
import { listParamsSchema } from "@/lib/assignmentList/filters";

export default function AssignmentListRoute(): ReactNode {
  const params = listParamsSchema.parse(useLocalSearchParams());
  return <AssignmentListScreen key={JSON.stringify(params)} {...params} />;
}
