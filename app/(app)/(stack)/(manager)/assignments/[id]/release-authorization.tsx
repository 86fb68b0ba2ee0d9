import type { ReactNode } from "react";

import { AssignmentRoute } from "@/components/assignments/AssignmentRoute";
import { AuthorizationScreen } from "@/components/releases/AuthorizationScreen";

export default function AuthorizationRoute(): ReactNode {
  return <AssignmentRoute screen={AuthorizationScreen} />;
}
