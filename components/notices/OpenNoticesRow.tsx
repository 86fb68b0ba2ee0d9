import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import type { Notice } from "@/lib/api/types";
import { describeOpenNotices } from "@/lib/towing/noticeLabels";

interface OpenNoticesRowProps {
  notices: Notice[];
  serverNowMs: number;
}

export function OpenNoticesRow({
  notices,
  serverNowMs,
}: OpenNoticesRowProps): ReactNode {
  const router = useRouter();
  const { isUrgent, ...text } = describeOpenNotices(notices, serverNowMs);
  return (
    <ListRow
      {...text}
      leading={<IconTile icon="mail" tone={isUrgent ? "danger" : "warning"} />}
      onPress={() => router.push("/notices")}
    />
  );
}
