import type { ReactNode } from "react";

import { AddStopsScreen } from "@/components/runLists/AddStopsScreen";
import { RunListRoute } from "@/components/runLists/RunListRoute";

export default function AddStopsRoute(): ReactNode {
  return <RunListRoute screen={AddStopsScreen} />;
}
