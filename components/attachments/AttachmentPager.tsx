import { Image } from "expo-image";
import { useEffect, useState, type ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column, Row } from "@/components/ui/Flex";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { ZoomPager } from "@/components/ui/ZoomPager";
import { SPACING } from "@/constants/theme";
import { useSession } from "@/context/SessionContext";
import { useTheme } from "@/context/ThemeContext";
import {
  useAttachmentPages,
  type DownloadState,
} from "@/hooks/attachments/useAttachmentPages";
import { useOfflineWording } from "@/hooks/useOfflineState";
import type { Attachment } from "@/lib/api/types";

const LETTER_ASPECT_RATIO = 8.5 / 11;

function MissingPages({
  downloadState,
}: {
  downloadState: DownloadState;
}): ReactNode {
  const { colors } = useTheme();
  const { attachmentCache } = useSession();
  const { endCondition } = useOfflineWording();
  if (downloadState === "offline")
    return (
      <EmptyState
        icon="cloud-offline"
        title="Not on this phone yet"
        message={`It downloads when ${endCondition}.`}
      />
    );
  if (downloadState === "failed")
    return (
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title="The download didn’t finish"
        message="Check your signal and your phone’s free space."
      >
        <Button
          label="Try again"
          onPress={() => attachmentCache.retryDownloads()}
        />
      </EmptyState>
    );
  return (
    <Column fill align="center" justify="center">
      <ActivityIndicator aria-hidden color={colors.text} />
      <Text variant="caption">Downloading the order…</Text>
    </Column>
  );
}

/** Shows the pages that are on the phone. They download in order, so none is skipped. */
export function AttachmentPager({
  attachment,
}: {
  attachment: Attachment;
}): ReactNode {
  const { attachmentCache } = useSession();
  const { pages, downloadState } = useAttachmentPages(attachment);
  const [index, setIndex] = useState(0);
  useEffect(
    () => attachmentCache.openAttachment(attachment),
    [attachment, attachmentCache],
  );

  if (pages.length === 0) return <MissingPages downloadState={downloadState} />;
  return (
    <>
      <Row justify="space-between" wrap style={styles.status}>
        <Text variant="label" aria-live="polite">
          Page {index + 1} of {attachment.page_count}
        </Text>
        {downloadState === "stored" ? (
          <Pill label="Saved on this phone" icon="phone-portrait" />
        ) : (
          <Pill
            label={`${pages.length} of ${attachment.page_count} on this phone`}
            tone="warning"
            icon="cloud-download"
          />
        )}
      </Row>
      <ZoomPager
        items={pages}
        itemName="page"
        initialAspectRatio={LETTER_ASPECT_RATIO}
        index={index}
        onIndexChange={setIndex}
        renderImage={({ uri }, pageIndex, imageProps) => (
          <Image
            {...imageProps}
            source={{ uri }}
            // A cached copy would outlive the file.
            cachePolicy="none"
            allowDownscaling={false}
            contentFit="contain"
            accessibilityLabel={`Page ${pageIndex + 1} of the client’s order`}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.small },
});
