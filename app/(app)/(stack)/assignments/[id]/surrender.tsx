import type { ReactNode } from "react";

import { AssignmentRoute } from "@/components/assignments/AssignmentRoute";
import { SurrenderScreen } from "@/components/surrender/SurrenderScreen";

export default function SurrenderRoute(): ReactNode {
  return <AssignmentRoute screen={SurrenderScreen} />;
}
