import type { ReactNode } from "react";

import { AssignmentRoute } from "@/components/assignments/AssignmentRoute";
import { CustodyEventScreen } from "@/components/lots/CustodyEventScreen";

export default function CustodyEventRoute(): ReactNode {
  return <AssignmentRoute screen={CustodyEventScreen} />;
}
