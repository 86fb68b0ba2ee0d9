import type { ReactNode } from "react";

import { AssignmentRoute } from "@/components/assignments/AssignmentRoute";
import { PoliceNotificationScreen } from "@/components/police/PoliceNotificationScreen";

export default function PoliceNotificationRoute(): ReactNode {
  return <AssignmentRoute screen={PoliceNotificationScreen} />;
}
