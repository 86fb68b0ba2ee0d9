import type { ReactNode } from "react";

import { AssignmentRoute } from "@/components/assignments/AssignmentRoute";
import { PhotosScreen } from "@/components/photos/PhotosScreen";

export default function PhotosRoute(): ReactNode {
  return <AssignmentRoute screen={PhotosScreen} isHiddenOnRemoval />;
}
