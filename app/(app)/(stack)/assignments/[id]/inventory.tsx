import type { ReactNode } from "react";

import { AssignmentRoute } from "@/components/assignments/AssignmentRoute";
import { InventoryScreen } from "@/components/property/InventoryScreen";

export default function InventoryRoute(): ReactNode {
  return <AssignmentRoute screen={InventoryScreen} />;
}
