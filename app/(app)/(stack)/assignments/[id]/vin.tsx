import type { ReactNode } from "react";

import { AssignmentRoute } from "@/components/assignments/AssignmentRoute";
import { VinVerificationScreen } from "@/components/vin/VinVerificationScreen";

export default function VinVerificationRoute(): ReactNode {
  return <AssignmentRoute screen={VinVerificationScreen} />;
}
