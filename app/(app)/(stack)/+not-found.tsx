import type { ReactNode } from "react";

import { NotFoundScreen } from "@/components/layout/NotFoundScreen";

export default function NotFoundRoute(): ReactNode {
  return (
    <NotFoundScreen
      title="Hookline"
      message="That link doesn’t lead anywhere in Hookline."
    />
  );
}
