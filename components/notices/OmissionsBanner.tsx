import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { useOfflineState } from "@/hooks/useOfflineState";
import type { NoticeEntry } from "@/lib/towing/noticeEntries";
import { listOmissions } from "@/lib/towing/noticeLabels";

const MAX_OMISSION_COUNT = 4;

export function OmissionsBanner({
  entries,
}: {
  entries: NoticeEntry[];
}): ReactNode {
  const company = useOfflineState((state) => state.company);
  const clients = useOfflineState((state) => state.clients);
  const omissions = new Set(
    entries.flatMap((entry) => listOmissions(entry, { company, clients })),
  );
  if (omissions.size === 0) return null;
  return (
    <Banner
      tone="warning"
      title="Check before you print"
      message={[...omissions].slice(0, MAX_OMISSION_COUNT).join("\n")}
    />
  );
}
