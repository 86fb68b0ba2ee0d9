import type { ReactNode } from "react";

import { ProminentBanner } from "@/components/ui/ProminentBanner";

export function DoNotRecoverNotice({
  message,
}: {
  message: string;
}): ReactNode {
  return (
    <ProminentBanner
      tone="danger"
      icon="hand-left"
      title="Do not recover"
      message={message}
    />
  );
}
