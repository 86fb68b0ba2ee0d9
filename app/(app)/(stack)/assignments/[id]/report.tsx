import type { ReactNode } from "react";

import { AssignmentRoute } from "@/components/assignments/AssignmentRoute";
import { ReportScreen } from "@/components/reports/ReportScreen";

export default function ReportRoute(): ReactNode {
  return <AssignmentRoute screen={ReportScreen} />;
}
