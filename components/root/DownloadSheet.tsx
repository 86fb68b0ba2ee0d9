import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";
import { ProgressBar } from "@/components/ui/Progress";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useOverlayStore } from "@/context/OverlayContext";
import { useTheme } from "@/context/ThemeContext";

/** Shows the download of `useShareDocument`. Closing the sheet cancels it. */
export function DownloadSheet(): ReactNode {
  const { colors } = useTheme();
  const download = useStore(useOverlayStore(), (state) => state.download);
  if (!download) return null;
  const { name, progress, cancelDownload } = download;

  return (
    <Sheet
      title="Getting your file"
      subtitle={name}
      onClose={cancelDownload}
      footer={
        <Button
          label="Cancel"
          variant="secondary"
          fill
          onPress={cancelDownload}
        />
      }
    >
      {progress === null ? (
        <Row>
          <ActivityIndicator aria-hidden color={colors.text} />
          <Column gap={2} fill>
            <Text variant="bodyStrong">Preparing the file…</Text>
            <Text variant="caption">A large one can take a minute.</Text>
          </Column>
        </Row>
      ) : (
        <>
          <Text variant="bodyStrong">
            Downloading… {Math.round(progress * 100)}%
          </Text>
          <ProgressBar progress={progress} accessibilityLabel="Download" />
        </>
      )}
    </Sheet>
  );
}
