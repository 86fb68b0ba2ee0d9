import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { SendingSheet } from "@/components/notices/NoticeFormSheets";
import { NoticeRow } from "@/components/notices/NoticeRow";
import { NoticeSheet } from "@/components/notices/NoticeSheet";
import { OmissionsBanner } from "@/components/notices/OmissionsBanner";
import { listStyles } from "@/components/runLists/listStyles";
import { ActionSheet } from "@/components/ui/ActionSheet";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { FlashList } from "@/components/ui/FlashList";
import { Column } from "@/components/ui/Flex";
import { IconCaption } from "@/components/ui/IconCaption";
import { ListCardSegment } from "@/components/ui/ListCardSegment";
import { SkeletonCards } from "@/components/ui/Skeleton";
import { ThemedRefreshControl } from "@/components/ui/ThemedRefreshControl";
import { MAX_NOTICES_PER_PRINT } from "@/constants/limits";
import { SPACING } from "@/constants/theme";
import { useNoticePrinting } from "@/hooks/notices/useNoticePrinting";
import { useServerTimeMs } from "@/hooks/useCurrentTime";
import {
  useIsOffline,
  useOfflineState,
  useOfflineWording,
} from "@/hooks/useOfflineState";
import { useSyncRefresh } from "@/hooks/useSyncRefresh";
import { formatCount } from "@/lib/format/text";
import {
  listOpenNoticeEntries,
  type NoticeEntry,
} from "@/lib/towing/noticeEntries";

function ListHeader({ entries }: { entries: NoticeEntry[] }): ReactNode {
  const { reason, requirement } = useOfflineWording();
  const isOffline = useIsOffline();
  if (entries.length === 0) return null;
  return (
    <Column style={styles.header}>
      {isOffline && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title={reason}
          message={`Printing needs ${requirement}. You can still mark notices as sent.`}
        />
      )}
      <OmissionsBanner entries={entries} />
      <IconCaption
        icon="information-circle"
        text="Print at actual size, and fold in thirds for a #10 window envelope."
      />
    </Column>
  );
}

function EmptyContent(): ReactNode {
  const hasCompletedFirstSync = useOfflineState(
    (state) => state.hasCompletedFirstSync,
  );
  if (!hasCompletedFirstSync) return <SkeletonCards count={3} />;
  return (
    <EmptyState
      icon="mail-open"
      title="No notices to send"
      message="They appear here after a tow in a state whose rules call for them."
    />
  );
}

function PrintSheet({
  entries,
  onClose,
}: {
  entries: NoticeEntry[];
  onClose(): void;
}): ReactNode {
  const printNotices = useNoticePrinting();
  const title = formatCount(entries.length, "notice");
  return (
    <ActionSheet
      title={`Print ${title}`}
      subtitle="How does your printer print?"
      actions={[
        {
          icon: "document",
          label: "One-sided",
          onPress: () => printNotices(entries, title, false),
        },
        {
          icon: "documents",
          label: "Two-sided, or not sure",
          description: "Blank pages keep each notice on its own sheet",
          onPress: () => printNotices(entries, title, true),
        },
      ]}
      onClose={onClose}
    />
  );
}

export function NoticesScreen(): ReactNode {
  const serverNowMs = useServerTimeMs();
  const refresh = useSyncRefresh();
  const assignments = useOfflineState((state) => state.assignments);
  const company = useOfflineState((state) => state.company);
  const entries = useMemo(
    () => listOpenNoticeEntries([...assignments.values()], company),
    [assignments, company],
  );
  const [noticeId, setNoticeId] = useState<string | null>(null);
  const [sheetName, setSheetName] = useState<"print" | "sending" | null>(null);
  const selectedEntry = entries.find(({ notice }) => notice.id === noticeId);
  const readyEntries = entries.filter(({ status }) => status === "ready");
  const printedEntries = entries.filter(({ status }) => status === "printed");
  const isAllPrinted = readyEntries.length === 0;
  const printableEntries = (isAllPrinted ? printedEntries : readyEntries).slice(
    0,
    MAX_NOTICES_PER_PRINT,
  );

  const footer = printableEntries.length > 0 && (
    <>
      <Button
        label={isAllPrinted ? "Reprint" : `Print ${printableEntries.length}`}
        icon="print"
        variant={isAllPrinted ? "secondary" : "primary"}
        fill={!isAllPrinted}
        onPress={() => setSheetName("print")}
      />
      {printedEntries.length > 0 && (
        <Button
          label={`Mark ${printedEntries.length} as sent`}
          variant={isAllPrinted ? "primary" : "secondary"}
          fill={isAllPrinted}
          onPress={() => setSheetName("sending")}
        />
      )}
    </>
  );

  return (
    <Screen title="Notices" footer={footer}>
      <View style={listStyles.container}>
        <FlashList
          data={entries}
          keyExtractor={({ notice }) => notice.id}
          renderItem={({ item, index }) => (
            <ListCardSegment index={index} rowCount={entries.length}>
              <NoticeRow
                entry={item}
                serverNowMs={serverNowMs}
                showsAssignment
                onPress={() => setNoticeId(item.notice.id)}
              />
            </ListCardSegment>
          )}
          ListHeaderComponent={<ListHeader entries={entries} />}
          ListEmptyComponent={EmptyContent}
          refreshControl={<ThemedRefreshControl {...refresh} />}
          contentContainerStyle={listStyles.content}
        />
      </View>
      {selectedEntry && (
        <NoticeSheet entry={selectedEntry} onClose={() => setNoticeId(null)} />
      )}
      {sheetName === "print" && (
        <PrintSheet
          entries={printableEntries}
          onClose={() => setSheetName(null)}
        />
      )}
      {sheetName === "sending" && (
        <SendingSheet
          entries={printedEntries}
          onClose={() => setSheetName(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.gap } });
