/** The rows of Needs you for client updates. */
import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import type { UpdateSummary } from "@/lib/clientUpdates/requests";
import { formatCount, formatNumber } from "@/lib/format/text";

export function UpdatesDueRow({
  summary: { draft_count, overdue_count },
}: {
  summary: UpdateSummary;
}): ReactNode {
  const router = useRouter();
  return (
    <ListRow
      title={`${formatCount(draft_count, "client update")} due`}
      subtitle={
        overdue_count > 0
          ? `${formatNumber(overdue_count)} late`
          : "Drafted for you to approve"
      }
      leading={
        <IconTile icon="mail" tone={overdue_count > 0 ? "warning" : "info"} />
      }
      onPress={() => router.navigate("/updates")}
    />
  );
}

export function UnacceptedEmailsRow({ count }: { count: number }): ReactNode {
  const router = useRouter();
  return (
    <ListRow
      title={`${formatCount(count, "client e-mail")} to check`}
      subtitle="Not sent, or not confirmed"
      leading={<IconTile icon="mail-unread" tone="warning" />}
      onPress={() => router.navigate("/updates?view=emails")}
    />
  );
}
