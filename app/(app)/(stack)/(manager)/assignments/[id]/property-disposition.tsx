import type { ReactNode } from "react";

import { AssignmentRoute } from "@/components/assignments/AssignmentRoute";
import { DispositionScreen } from "@/components/property/DispositionScreen";

export default function DispositionRoute(): ReactNode {
  return <AssignmentRoute screen={DispositionScreen} />;
}
