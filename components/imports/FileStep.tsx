import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import {
  IMPORT_STEP_TITLES,
  ImportFrame,
} from "@/components/imports/ImportFrame";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { ActionBanner } from "@/components/ui/ActionBanner";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card, ListCard, TouchableCard } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { ProgressBar } from "@/components/ui/Progress";
import { StepHeading } from "@/components/ui/StepHeading";
import { Text } from "@/components/ui/Text";
import { MAX_IMPORT_ROWS } from "@/constants/limits";
import { SPACING } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import { createStylesHook } from "@/hooks/createStylesHook";
import type { SpreadsheetUpload } from "@/hooks/imports/useSpreadsheetUpload";
import { useIsOffline, useOfflineWording } from "@/hooks/useOfflineState";
import {
  getRequestFailure,
  isTransientFailure,
} from "@/lib/api/requestFailure";
import { formatCount } from "@/lib/format/text";
import {
  describeUploadError,
  FileTooLargeError,
  MAX_FILE_SIZE_TEXT,
} from "@/lib/imports/uploadErrors";

interface UploadProps {
  upload: SpreadsheetUpload;
}

function UploadProgressCard({
  upload: { fileName, progress },
}: UploadProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <ActivityIndicator size="large" color={colors.text} aria-hidden />
      <Column gap={2}>
        <Text variant="title" align="center">
          {fileName}
        </Text>
        <Text variant="caption" align="center" aria-live="polite">
          {progress < 1 ? "Uploading…" : "Reading the rows…"}
        </Text>
      </Column>
      <ProgressBar progress={progress} accessibilityLabel="Upload progress" />
    </Card>
  );
}

function FilePickerCard({ upload: { pickFile } }: UploadProps): ReactNode {
  const styles = useStyles();
  return (
    <TouchableCard
      accessibilityLabel="Browse for an Excel or CSV file"
      onPress={pickFile}
      style={[styles.card, styles.pickerCard]}
    >
      <IconTile icon="document-attach" size={64} />
      <Column gap={2}>
        <Text variant="title" align="center">
          Excel or CSV
        </Text>
        <Text variant="caption" align="center">
          Up to {MAX_FILE_SIZE_TEXT} and {formatCount(MAX_IMPORT_ROWS, "row")}
        </Text>
      </Column>
    </TouchableCard>
  );
}

function UploadNotice({
  upload: { error, repeatUpload },
}: UploadProps): ReactNode {
  const { requirement } = useOfflineWording();
  const isOffline = useIsOffline();
  if (error) {
    const canRetry =
      !(error instanceof FileTooLargeError) &&
      isTransientFailure(getRequestFailure(error));
    return (
      <ActionBanner
        tone="danger"
        {...describeUploadError(error)}
        action={
          canRetry
            ? { label: "Try again", variant: "surface", onPress: repeatUpload }
            : undefined
        }
      />
    );
  }
  return (
    isOffline && (
      <Banner
        tone="warning"
        icon="cloud-offline"
        title={`Importing needs ${requirement}`}
        message="You can still add assignments one at a time."
      />
    )
  );
}

export function FileStep({ upload }: UploadProps): ReactNode {
  return (
    <ImportFrame
      footer={
        <Button
          label={upload.error ? "Choose another file" : "Choose file"}
          icon="folder-open"
          fill
          disabled={upload.isPending}
          onPress={upload.pickFile}
        />
      }
    >
      <ScrollContent>
        <StepHeading titles={IMPORT_STEP_TITLES} stepIndex={0} />
        <UploadNotice upload={upload} />
        {upload.isPending ? (
          <UploadProgressCard upload={upload} />
        ) : (
          <FilePickerCard upload={upload} />
        )}
        <ListCard>
          <ListRow
            title="Use the client’s file as it is"
            subtitle="It needs a case number, debtor and address in each row"
            leading={<IconTile icon="grid" />}
          />
          <ListRow
            title="You check it first"
            subtitle="Nothing changes until you confirm"
            leading={<IconTile icon="eye" />}
          />
          <ListRow
            title="It updates the orders you have"
            subtitle="Holds and closes go first, and nothing is added twice"
            leading={<IconTile icon="sync" />}
          />
        </ListCard>
      </ScrollContent>
    </ImportFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    minHeight: 190,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.card,
    padding: SPACING.large,
  },
  pickerCard: { borderStyle: "dashed", borderColor: colors.secondaryText },
}));
