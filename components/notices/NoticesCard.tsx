import { useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { NoticeRow } from "@/components/notices/NoticeRow";
import { NoticeSheet } from "@/components/notices/NoticeSheet";
import { TowStateRow } from "@/components/notices/TowStateRow";
import { ListCard } from "@/components/ui/Card";
import { useServerTimeMs } from "@/hooks/useCurrentTime";
import { useOfflineState } from "@/hooks/useOfflineState";
import type { Company } from "@/lib/api/types";
import { getRepossession } from "@/lib/assignments/towState";
import { buildNoticeEntry, sortByDueTime } from "@/lib/towing/noticeEntries";

/** Renders nothing before a tow, or for a company without rules by state. */
export function NoticesCard({ assignment }: AssignmentProps): ReactNode {
  const company = useOfflineState((state) => state.company);
  if (!company) return null;
  const usesRules =
    company.jurisdiction_rules.length + assignment.tow_jurisdictions.length > 0;
  return (
    usesRules && (
      <NoticesCardContent assignment={assignment} company={company} />
    )
  );
}

function NoticesCardContent({
  assignment,
  company,
}: AssignmentProps & { company: Company }): ReactNode {
  const serverNowMs = useServerTimeMs();
  const [noticeId, setNoticeId] = useState<string | null>(null);
  const repossession = getRepossession(assignment);
  const entries = sortByDueTime(
    assignment.notices.map((notice) =>
      buildNoticeEntry(assignment, notice, company),
    ),
  ).filter(({ notice, resolution }) => resolution ?? !notice.canceled_at);
  const selectedEntry = entries.find(({ notice }) => notice.id === noticeId);
  if (!repossession && entries.length === 0) return null;
  return (
    <>
      <ListCard title="Notices">
        {entries.map((entry) => (
          <NoticeRow
            key={entry.notice.id}
            entry={entry}
            serverNowMs={serverNowMs}
            onPress={() => setNoticeId(entry.notice.id)}
          />
        ))}
        {repossession && (
          <TowStateRow
            assignment={assignment}
            repossession={repossession}
            company={company}
          />
        )}
      </ListCard>
      {selectedEntry && (
        <NoticeSheet entry={selectedEntry} onClose={() => setNoticeId(null)} />
      )}
    </>
  );
}
