import { FlashList } from "@shopify/flash-list";
import { useState, type ReactNode } from "react";

import { PreviewRowCard } from "@/components/imports/PreviewRowCard";
import { listStyles } from "@/components/runLists/listStyles";
import { ActionBanner } from "@/components/ui/ActionBanner";
import { CountTiles } from "@/components/ui/CountTiles";
import { Column } from "@/components/ui/Flex";
import type { IconName } from "@/components/ui/Icon";
import { SkeletonCards } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { SPACING, type Tone } from "@/constants/theme";
import { usePreviewRows } from "@/hooks/imports/usePreviewRows";
import { getRequestFailure } from "@/lib/api/requestFailure";
import type { ImportCounts, RowOutcome } from "@/lib/imports/importRequests";
import { describeImportFailure } from "@/lib/imports/uploadErrors";

const OUTCOME_APPEARANCE: Record<
  RowOutcome,
  { label: string; icon: IconName; tone: Tone; caption: string }
> = {
  new: {
    label: "New",
    icon: "add-circle",
    tone: "success",
    caption: "These will be added as Open assignments.",
  },
  imported: {
    label: "Added",
    icon: "checkmark-circle",
    tone: "success",
    caption: "These were added as Open assignments.",
  },
  duplicate: {
    label: "Duplicate",
    icon: "copy",
    tone: "warning",
    caption: "These are skipped, so nothing is added twice.",
  },
  invalid: {
    label: "Invalid",
    icon: "alert-circle",
    tone: "danger",
    caption:
      "These are skipped. To add them later, fix them in the file and import it again.",
  },
  skipped: {
    label: "Left out",
    icon: "remove-circle",
    tone: "neutral",
    caption: "Titles, totals and hidden rows are left out.",
  },
};

interface PreviewRowListProps {
  importId: string;
  counts: ImportCounts;
  acceptedOutcome: "new" | "imported";
  header: ReactNode;
}

/** The rows of one outcome at a time, loaded as the list scrolls. Invalid rows show first. */
export function PreviewRowList({
  importId,
  counts,
  acceptedOutcome,
  header,
}: PreviewRowListProps): ReactNode {
  const outcomes: RowOutcome[] = [
    acceptedOutcome,
    "duplicate",
    "invalid",
    "skipped",
  ];
  const [outcome, setOutcome] = useState<RowOutcome>(
    counts.invalid_count > 0
      ? "invalid"
      : (outcomes.find((value) => counts[`${value}_count`] > 0) ??
          acceptedOutcome),
  );
  const {
    data: rows,
    error,
    isFetching,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = usePreviewRows(importId, outcome);
  const { tone, caption } = OUTCOME_APPEARANCE[outcome];

  return (
    <Column style={listStyles.container}>
      <FlashList
        data={rows}
        keyExtractor={({ row_number }) => String(row_number)}
        renderItem={({ item }) => <PreviewRowCard row={item} tone={tone} />}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReachedThreshold={3}
        onEndReached={() => {
          if (hasNextPage && !isFetching && !error) void fetchNextPage();
        }}
        contentContainerStyle={listStyles.content}
        ListHeaderComponent={
          <Column style={{ marginBottom: SPACING.gap }}>
            {header}
            <CountTiles
              tiles={outcomes.map((value) => ({
                value,
                count: counts[`${value}_count`],
                ...OUTCOME_APPEARANCE[value],
              }))}
              selectedValue={outcome}
              onSelect={setOutcome}
            />
            <Text variant="caption">
              {counts[`${outcome}_count`] > 0 ? caption : "None in this file."}
            </Text>
          </Column>
        }
        ListFooterComponent={
          <>
            {isFetching && <SkeletonCards count={2} />}
            {error && !isFetching && (
              <ActionBanner
                tone="danger"
                title="Couldn’t load these rows"
                message={describeImportFailure(getRequestFailure(error))}
                action={{
                  label: "Try again",
                  variant: "surface",
                  onPress: hasNextPage ? fetchNextPage : refetch,
                }}
              />
            )}
          </>
        }
      />
    </Column>
  );
}
