import type { ReactNode } from "react";

import { AssignmentRoute } from "@/components/assignments/AssignmentRoute";
import { IncidentScreen } from "@/components/incidents/IncidentScreen";

export default function IncidentRoute(): ReactNode {
  return <AssignmentRoute screen={IncidentScreen} />;
}
