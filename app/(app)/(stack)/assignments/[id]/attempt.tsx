import type { ReactNode } from "react";

import { AssignmentRoute } from "@/components/assignments/AssignmentRoute";
import { LogAttemptScreen } from "@/components/attempts/LogAttemptScreen";

export default function LogAttemptRoute(): ReactNode {
  return <AssignmentRoute screen={LogAttemptScreen} />;
}
