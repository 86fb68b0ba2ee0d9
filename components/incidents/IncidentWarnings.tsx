import { useEffect, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Banner } from "@/components/ui/Banner";
import { Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useOverlayStore } from "@/context/OverlayContext";
import { useOfflineState } from "@/hooks/useOfflineState";
import {
  describeWarning,
  listIncidentWarnings,
} from "@/lib/evidence/incidents";

export function IncidentWarningBanners({
  assignment,
}: AssignmentProps): ReactNode {
  const users = useOfflineState((state) => state.users);
  const overlayStore = useOverlayStore();
  const warnings = listIncidentWarnings(assignment);
  const hasWarning = warnings.length > 0;
  useEffect(() => {
    // The previous screen's success toast would cover the warning.
    const tone = overlayStore.getState().toast?.tone ?? "success";
    if (hasWarning && tone === "success")
      overlayStore.setState({ toast: null });
  }, [hasWarning, overlayStore]);
  return warnings.map((warning) => (
    <Banner
      key={warning.title}
      tone="danger"
      icon="warning"
      title={warning.title}
      message={describeWarning(assignment, warning, users)}
    />
  ));
}

/** The first line of a list's row. Without `title`, it renders nothing. */
export function IncidentWarningLine({
  title,
}: {
  title: string | undefined;
}): ReactNode {
  if (!title) return null;
  return (
    <Row gap={SPACING.tiny}>
      <Icon name="warning" size={15} color="danger" />
      <Text variant="captionStrong" color="danger">
        {title}
      </Text>
    </Row>
  );
}
