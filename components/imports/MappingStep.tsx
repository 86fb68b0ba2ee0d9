import type { ReactNode } from "react";
import { useFormState, useWatch, type UseFormReturn } from "react-hook-form";

import { ClientNameChips } from "@/components/assignments/form/ClientSuggestions";
import { SelectField } from "@/components/form/SelectField";
import { TextField } from "@/components/form/TextField";
import { CodePageBanner } from "@/components/imports/CodePageBanner";
import { ColumnMappingField } from "@/components/imports/ColumnMappingField";
import {
  IMPORT_STEP_TITLES,
  ImportFrame,
} from "@/components/imports/ImportFrame";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { IconCaption } from "@/components/ui/IconCaption";
import { StepHeading } from "@/components/ui/StepHeading";
import { SPACING } from "@/constants/theme";
import type { SpreadsheetUpload } from "@/hooks/imports/useSpreadsheetUpload";
import { useLayout } from "@/hooks/useLayout";
import type { Submission } from "@/hooks/useRequestForm";
import { useSheetDismissal } from "@/hooks/useSheetDismissal";
import { getRequestFailure } from "@/lib/api/requestFailure";
import { ASSET_TYPE_LABELS } from "@/lib/assignments/labels";
import { formatCount, joinDetails, quoteText } from "@/lib/format/text";
import { createOptions } from "@/lib/forms/options";
import { getSheet, type MappingValues } from "@/lib/imports/columnMapping";
import type { StagedFile } from "@/lib/imports/importRequests";
import { describeImportFailure } from "@/lib/imports/uploadErrors";

const ASSET_TYPE_OPTIONS = createOptions(ASSET_TYPE_LABELS);

interface MappingStepProps {
  file: StagedFile;
  upload: SpreadsheetUpload;
  form: UseFormReturn<MappingValues>;
  submission: Submission;
  isRemembered: boolean;
}

function SheetField({
  file: { sheets, headerless_sheet_names },
  form,
}: Pick<MappingStepProps, "file" | "form">): ReactNode {
  if (sheets.length + headerless_sheet_names.length === 1) return null;
  const headerlessNames = headerless_sheet_names.map(quoteText).join(", ");
  return (
    <SelectField
      control={form.control}
      name="sheet_index"
      label="Sheet"
      hint={
        headerlessNames
          ? `${headerlessNames} can’t be imported without column headings.`
          : `This file has ${formatCount(sheets.length, "sheet")}. Import one at a time.`
      }
      options={sheets.map(({ name, row_count, is_hidden }, sheetIndex) => ({
        value: sheetIndex,
        label: name,
        description: joinDetails(
          formatCount(row_count, "row"),
          is_hidden && "Hidden in the file",
        ),
      }))}
    />
  );
}

function MappingFooter({
  form: { control },
  upload,
  submission,
}: Pick<MappingStepProps, "form" | "upload" | "submission">): ReactNode {
  const { hasLargeText } = useLayout();
  const { isDirty } = useFormState({ control });
  const discardFile = useSheetDismissal(isDirty, upload.discardFile);
  return (
    <Column fill>
      {submission.error && (
        <Banner
          tone="danger"
          title="Couldn’t check the rows"
          message={describeImportFailure(getRequestFailure(submission.error))}
        />
      )}
      <Row gap={10} wrap>
        <Button
          label="Change file"
          variant="secondary"
          fill={hasLargeText}
          disabled={upload.isPending}
          onPress={discardFile}
        />
        <Button
          label="Check rows"
          fill
          disabled={upload.isPending}
          isLoading={submission.isPending}
          onPress={submission.submitForm}
        />
      </Row>
    </Column>
  );
}

export function MappingStep({
  file,
  upload,
  form,
  submission,
  isRemembered,
}: MappingStepProps): ReactNode {
  const { control, setValue } = form;
  const [sheetIndex, clientName, columnFields] = useWatch({
    control,
    name: ["sheet_index", "client_name", "column_fields"],
  });
  const sheet = getSheet(file, sheetIndex);
  return (
    <ImportFrame
      footer={
        <MappingFooter form={form} upload={upload} submission={submission} />
      }
    >
      <ScrollContent>
        <StepHeading titles={IMPORT_STEP_TITLES} stepIndex={1} />
        <IconCaption
          icon="document-attach"
          text={joinDetails(
            upload.fileName,
            formatCount(sheet.row_count, "row"),
          )}
        />
        {sheet.non_ascii_words.length > 0 && (
          <CodePageBanner
            sheet={sheet}
            upload={upload}
            disabled={submission.isPending}
          />
        )}
        {sheet.is_hidden && (
          <Banner
            tone="warning"
            icon="eye-off"
            title="This sheet is hidden in the file"
            message="Its orders may be old or canceled."
          />
        )}
        <Card style={{ gap: SPACING.card }}>
          <SheetField file={file} form={form} />
          <TextField
            control={control}
            name="client_name"
            label="Client name"
            hint={
              columnFields.includes("client_name")
                ? "Optional. Used where a row names no client."
                : undefined
            }
            icon="briefcase"
            placeholder="Who sent this list?"
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
          />
          <ClientNameChips
            text={clientName}
            onSelect={(name) =>
              setValue("client_name", name, { shouldValidate: true })
            }
          />
          <SelectField
            control={control}
            name="default_asset_type"
            label="Asset type"
            hint={
              columnFields.includes("asset_type")
                ? "Used where a row names no type."
                : "Used for every row."
            }
            options={ASSET_TYPE_OPTIONS}
          />
        </Card>
        <ColumnMappingField
          control={control}
          sheet={sheet}
          isRemembered={isRemembered}
        />
      </ScrollContent>
    </ImportFrame>
  );
}
