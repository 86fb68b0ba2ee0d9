import { useState, type ReactNode } from "react";

import {
  ChangeCard,
  type SelectionControl,
} from "@/components/imports/ChangeCard";
import { PreviewRowCard } from "@/components/imports/PreviewRowCard";
import { listStyles } from "@/components/runLists/listStyles";
import { ActionBanner } from "@/components/ui/ActionBanner";
import { Chip } from "@/components/ui/Chip";
import { FlashList } from "@/components/ui/FlashList";
import { Column, Row } from "@/components/ui/Flex";
import { SkeletonCards } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { SPACING, type Tone } from "@/constants/theme";
import {
  usePreviewItems,
  type PreviewItem,
} from "@/hooks/imports/usePreviewItems";
import { getRequestFailure } from "@/lib/api/requestFailure";
import { formatNumber } from "@/lib/format/text";
import type { ImportCounts, PreviewTab } from "@/lib/imports/importRequests";
import { describeImportFailure } from "@/lib/imports/uploadErrors";

const TAB_APPEARANCE: Record<
  PreviewTab,
  { label: string; tone?: Tone; caption?: string }
> = {
  changed: { label: "Changed" },
  new: { label: "New" },
  imported: { label: "Added" },
  missing: {
    label: "Missing",
    caption:
      "A file may not list every order. Ask the client before you close one.",
  },
  same: {
    label: "Same",
    caption: "You already have these, so nothing is added twice.",
  },
  invalid: {
    label: "Invalid",
    tone: "danger",
    caption: "These aren’t added. Fix them in the file and import it again.",
  },
  skipped: {
    label: "Left out",
    caption:
      "Titles, totals and closed orders that you never had aren’t added.",
  },
};

interface PreviewListProps {
  importId: string;
  counts: ImportCounts;
  header: ReactNode;
  /** Absent once the import has been applied. */
  control?: SelectionControl;
  /** Shown above the new rows. */
  newRowsHeader?: ReactNode;
}

function getItemKey(item: PreviewItem): string {
  return "changes" in item
    ? `change-${item.changes[0]?.number}`
    : `row-${item.row_number}`;
}

/** One tab's rows or changes, loaded as the list scrolls. */
export function PreviewList({
  importId,
  counts,
  header,
  control,
  newRowsHeader,
}: PreviewListProps): ReactNode {
  const hasItems = (value: PreviewTab): boolean => counts[`${value}_count`] > 0;
  const tabs: PreviewTab[] = [
    "changed",
    control ? "new" : "imported",
    "missing",
    "same",
    ...(["invalid", "skipped"] as const).filter(hasItems),
  ];
  const [tab, setTab] = useState(
    (["changed", "invalid", ...tabs] as const).find(hasItems) ?? "changed",
  );
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    usePreviewItems(importId, tab);
  const { tone = "neutral", caption } = TAB_APPEARANCE[tab];
  const captionText = hasItems(tab) ? caption : "None.";

  return (
    <Column style={listStyles.container}>
      <FlashList
        data={data}
        keyExtractor={getItemKey}
        renderItem={({ item }) =>
          "changes" in item ? (
            <ChangeCard {...item} control={control} />
          ) : (
            <PreviewRowCard row={item} tone={tone} />
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReachedThreshold={3}
        onEndReached={() => {
          if (hasNextPage && !isFetching && !error) void fetchNextPage();
        }}
        contentContainerStyle={listStyles.content}
        ListHeaderComponent={
          <Column gap={SPACING.small} style={{ marginBottom: SPACING.small }}>
            {header}
            <Row
              role="radiogroup"
              aria-label="Show"
              gap={0}
              wrap
              style={{ columnGap: SPACING.tiny }}
            >
              {tabs.map((value) => (
                <Chip
                  key={value}
                  label={`${TAB_APPEARANCE[value].label} ${formatNumber(counts[`${value}_count`])}`}
                  icon={value === "invalid" ? "alert-circle" : undefined}
                  isSelected={value === tab}
                  onPress={() => setTab(value)}
                />
              ))}
            </Row>
            {tab === "new" && hasItems(tab) && newRowsHeader}
            {captionText ? <Text variant="caption">{captionText}</Text> : null}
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
