import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { ActionBanner } from "@/components/ui/ActionBanner";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import type { Archive } from "@/hooks/assignmentList/useArchive";
import { useOfflineWording } from "@/hooks/useOfflineState";
import { describeFailure } from "@/lib/api/failureMessages";
import { getRequestFailure } from "@/lib/api/requestFailure";

export function ArchiveFailure({ archive }: { archive: Archive }): ReactNode {
  const { requirement } = useOfflineWording();
  const failure = getRequestFailure(archive.error);
  const action = {
    label: "Try again",
    variant: "surface",
    onPress: archive.loadMore,
  } as const;
  return failure.code === "network_error" ? (
    <ActionBanner
      tone="neutral"
      icon="cloud-offline"
      title={`Older ones need ${requirement}`}
      message="This phone keeps closed assignments for 30 days."
      action={action}
    />
  ) : (
    <ActionBanner
      tone="danger"
      title="Couldn’t load older ones"
      message={describeFailure(failure)}
      action={action}
    />
  );
}

interface ArchiveStatusProps {
  archive: Archive;
  /** `ResultNotices` shows an empty list's failure, above its empty state. */
  isEmpty: boolean;
}

/** The list footer while the archive has more pages to load. */
export function ArchiveStatus({
  archive,
  isEmpty,
}: ArchiveStatusProps): ReactNode {
  const { colors } = useTheme();
  if (archive.status === "disabled" || archive.status === "complete")
    return null;
  return (
    <View style={styles.container}>
      {archive.status === "idle" && (
        <Button
          label="Show older closed ones"
          variant="plain"
          onPress={archive.loadMore}
        />
      )}
      {archive.status === "empty" && (
        <Row justify="center" style={styles.progress}>
          <Text variant="caption">No older closed assignments</Text>
        </Row>
      )}
      {archive.status === "loading" && (
        <Row gap={10} justify="center" style={styles.progress}>
          <ActivityIndicator aria-hidden color={colors.secondaryText} />
          <Text variant="caption">Checking older closed assignments…</Text>
        </Row>
      )}
      {archive.status === "partial" && (
        <Button
          label="Show more"
          variant="secondary"
          onPress={archive.loadMore}
        />
      )}
      {archive.status === "failed" && !isEmpty && (
        <ArchiveFailure archive={archive} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACING.gap },
  progress: { minHeight: SIZES.control },
});
