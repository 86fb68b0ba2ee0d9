import { useState, type ReactNode } from "react";

import { ActionBanner } from "@/components/ui/ActionBanner";
import { Banner } from "@/components/ui/Banner";
import { OptionSheet } from "@/components/ui/OptionSheet";
import type { SpreadsheetUpload } from "@/hooks/imports/useSpreadsheetUpload";
import { CODE_PAGE_LABELS } from "@/lib/imports/columnMapping";
import type { ImportSheet } from "@/lib/imports/importRequests";
import { describeUploadError } from "@/lib/imports/uploadErrors";

const MAX_OPTION_WORD_COUNT = 6;

interface CodePageBannerProps {
  sheet: ImportSheet;
  upload: SpreadsheetUpload;
  disabled: boolean;
}

function formatOptionLabel(words: string[]): string {
  return words.slice(0, MAX_OPTION_WORD_COUNT).join(", ");
}

/** Shows a CSV file's accented words as decoded. The manager picks a code page by its spelling. */
export function CodePageBanner({
  sheet,
  upload,
  disabled,
}: CodePageBannerProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ActionBanner
        tone="warning"
        icon="text"
        title="Are these spelled right?"
        message={sheet.non_ascii_words.join(", ")}
        action={{
          label: "No, fix",
          accessibilityLabel: "No, fix the spelling",
          variant: "surface",
          disabled,
          isLoading: upload.isPending,
          onPress: () => setIsPickerOpen(true),
        }}
      />
      {upload.error && (
        <Banner
          tone="danger"
          title="The spelling wasn’t changed"
          message={describeUploadError(upload.error).message}
        />
      )}
      {isPickerOpen && (
        <OptionSheet
          title="Which looks right?"
          subtitle="CSV files store accents in several ways. If none fits, save it as Excel."
          options={[
            {
              value: null,
              label: formatOptionLabel(sheet.non_ascii_words),
              description: "As it reads now",
            },
            ...sheet.code_page_alternatives.map(
              ({ code_page, non_ascii_words }) => ({
                value: code_page,
                label: formatOptionLabel(non_ascii_words),
                description: CODE_PAGE_LABELS[code_page],
              }),
            ),
          ]}
          selectedValue={null}
          onSelect={(codePage) => codePage && upload.repeatUpload(codePage)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
