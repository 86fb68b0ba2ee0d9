import { useShareDocument } from "@/hooks/useShareDocument";
import { useToast } from "@/hooks/useToast";
import { getPrintDownload, type NoticeEntry } from "@/lib/towing/noticeEntries";

/** Returns `printNotices`, which opens the share sheet with one PDF. */
export function useNoticePrinting(): (
  entries: NoticeEntry[],
  title: string,
  isDuplex?: boolean,
) => void {
  const shareDocument = useShareDocument();
  const showToast = useToast();
  return function printNotices(entries, title, isDuplex) {
    shareDocument(getPrintDownload(entries, title, isDuplex), {
      nothing_to_report: () =>
        showToast({
          message:
            "Nothing was printed: a notice has just changed. Check the list and try again.",
          tone: "warning",
        }),
    });
  };
}
