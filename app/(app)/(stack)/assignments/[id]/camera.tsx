import type { ReactNode } from "react";

import { AssignmentRoute } from "@/components/assignments/AssignmentRoute";
import { CameraScreen } from "@/components/camera/CameraScreen";

export default function CameraRoute(): ReactNode {
  return <AssignmentRoute screen={CameraScreen} />;
}
