import type { ReactNode } from "react";

import { AssignmentRoute } from "@/components/assignments/AssignmentRoute";
import { SignatureScreen } from "@/components/signatures/SignatureScreen";

export default function SignatureRoute(): ReactNode {
  return <AssignmentRoute screen={SignatureScreen} />;
}
