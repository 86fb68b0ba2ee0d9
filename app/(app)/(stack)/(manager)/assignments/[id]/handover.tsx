import type { ReactNode } from "react";

import { AssignmentRoute } from "@/components/assignments/AssignmentRoute";
import { HandoverScreen } from "@/components/releases/HandoverScreen";

export default function HandoverRoute(): ReactNode {
  return <AssignmentRoute screen={HandoverScreen} />;
}
