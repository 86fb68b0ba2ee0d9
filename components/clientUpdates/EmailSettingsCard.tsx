import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";

import { EmailSettingsSheet } from "@/components/clientUpdates/EmailSettingsSheet";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import type { Client } from "@/lib/api/types";
import { describeInterval } from "@/lib/clientUpdates/emailLabels";
import { joinDetails } from "@/lib/format/text";

export function EmailSettingsCard({ client }: { client: Client }): ReactNode {
  const router = useRouter();
  const [isEditing, setIsEditing] = useState(false);
  const hasUpdates = client.update_interval_days !== null;
  const subscriptions = joinDetails(
    hasUpdates &&
      `Updates ${describeInterval(client.update_interval_days).toLowerCase()}`,
    client.gets_hook_emails && "At the hook",
    client.gets_report_emails && "Recovery report",
  );
  return (
    <>
      <ListCard>
        <ListRow
          title="Updates and e-mails"
          subtitle={subscriptions || "Off"}
          leading={<IconTile icon="mail" />}
          onPress={() => setIsEditing(true)}
        />
        {hasUpdates && (
          <ListRow
            title="Go to Updates due"
            leading={<IconTile icon="send" />}
            onPress={() => router.navigate("/updates")}
          />
        )}
      </ListCard>
      {isEditing && (
        <EmailSettingsSheet
          key={client.id}
          client={client}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
