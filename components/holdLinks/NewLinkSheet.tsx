import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useAdapters } from "@/context/AdaptersContext";
import { useOfflineState } from "@/hooks/useOfflineState";
import { useToast } from "@/hooks/useToast";
import type { Client } from "@/lib/api/types";

interface NewLinkSheetProps {
  client: Client;
  url: string;
  onClose(): void;
}

export function NewLinkSheet({
  client,
  url,
  onClose,
}: NewLinkSheetProps): ReactNode {
  const { documents } = useAdapters();
  const showToast = useToast();
  const hasOfficePhone = useOfflineState((state) =>
    Boolean(state.company?.office_phone),
  );

  function shareLink(): void {
    documents.shareText(url).catch((error: unknown) => {
      console.warn("shareText failed", error);
      showToast({
        message: "Can’t share the link. Press and hold it to copy it.",
        tone: "danger",
      });
    });
  }

  return (
    <Sheet
      title="Share this link now"
      subtitle="It is shown only once."
      onClose={onClose}
      footer={
        <>
          <Button label="Done" variant="secondary" onPress={onClose} />
          <Button
            label="Share link"
            icon="share-outline"
            fill
            onPress={shareLink}
          />
        </>
      }
    >
      <Card>
        <Text variant="identifier" selectable>
          {url}
        </Text>
      </Card>
      <Text color="secondaryText">
        Anyone who has it can put orders from {client.name} on hold. It can’t
        release one, and shows no debtor or agent details.
      </Text>
      {!hasOfficePhone && (
        <Banner
          tone="warning"
          title="Its page has no number to call"
          message="Add your office phone in Company settings."
        />
      )}
    </Sheet>
  );
}
