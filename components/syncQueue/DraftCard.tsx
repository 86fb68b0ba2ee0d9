import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { SIZES, SPACING } from "@/constants/theme";
import { useSession } from "@/context/SessionContext";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useLocalWrite } from "@/hooks/useSave";
import { joinDetails } from "@/lib/format/text";
import { discardDraft, type DraftItem } from "@/lib/syncQueue/draftItems";

export function DraftCard({
  draft: { key, title, subjectLabel, path },
}: {
  draft: DraftItem;
}): ReactNode {
  const router = useRouter();
  const session = useSession();
  const requestConfirmation = useConfirmation();
  const runLocalWrite = useLocalWrite();
  const name = joinDetails(title, subjectLabel);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Discard this draft?",
      message: `${name}\n\nWhat is only on this phone is erased for good.`,
      confirmLabel: "Discard",
      cancelLabel: "Keep",
      isDestructive: true,
    });
    if (isConfirmed) await runLocalWrite(() => discardDraft(session, key));
  }

  return (
    <Card>
      <Row>
        <IconTile icon="pencil" size={SIZES.touchTarget} />
        <Column gap={1} fill>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption">
            {joinDetails(subjectLabel, "Not finished")}
          </Text>
        </Column>
      </Row>
      <Row gap={SPACING.small} justify="flex-end" wrap>
        <Button
          label="Discard"
          accessibilityLabel={`Discard ${name}`}
          variant="plain"
          size="small"
          onPress={confirmDiscard}
        />
        {path && (
          <Button
            label="Open"
            accessibilityLabel={`Open ${name}`}
            variant="secondary"
            size="small"
            onPress={() => router.push(path)}
          />
        )}
      </Row>
    </Card>
  );
}
