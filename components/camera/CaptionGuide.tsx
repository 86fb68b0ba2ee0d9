import { useEffect, useRef, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { SIZES, SPACING } from "@/constants/theme";
import { useLayout } from "@/hooks/useLayout";

/** Keeps part of the previous chip visible. */
const SCROLL_INSET = 72;

interface CaptionGuideProps {
  captions: string[];
  /** Null after the last one, when photos get no caption. */
  currentCaption: string | null;
  takenCaptions: ReadonlySet<string>;
  onSelect(caption: string): void;
  onSkip(): void;
}

/** Shows the next guided caption, with controls to skip it or select another. */
export function CaptionGuide({
  captions,
  currentCaption,
  takenCaptions,
  onSelect,
  onSkip,
}: CaptionGuideProps): ReactNode {
  const { isLandscape } = useLayout();
  const scrollViewRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
  const currentOffset = currentCaption
    ? chipOffsets[currentCaption]
    : undefined;

  useEffect(() => {
    if (isLandscape || currentOffset === undefined) return;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, currentOffset - SCROLL_INSET),
    });
  }, [currentOffset, isLandscape]);

  function storeChipOffset(caption: string, offset: number): void {
    setChipOffsets((offsets) => ({ ...offsets, [caption]: offset }));
  }

  return (
    <Column gap={0} style={styles.guide}>
      <Row style={styles.prompt}>
        <Column gap={0} fill aria-live="polite">
          <Text variant="label">
            {currentCaption
              ? `View ${captions.indexOf(currentCaption) + 1} of ${captions.length}`
              : "Damage, plate or belongings"}
          </Text>
          <Text variant="heading" role="heading">
            {currentCaption ?? "Anything else?"}
          </Text>
        </Column>
        {currentCaption && (
          <Button
            label="Skip"
            icon="play-skip-forward"
            variant="secondary"
            size="small"
            onPress={onSkip}
          />
        )}
      </Row>
      <ScrollView
        ref={scrollViewRef}
        horizontal={!isLandscape}
        showsHorizontalScrollIndicator={false}
        role="radiogroup"
        aria-label="View to photograph"
        contentContainerStyle={[
          styles.chips,
          isLandscape && styles.wrappedChips,
        ]}
      >
        {captions.map((caption) => (
          <View
            key={caption}
            onLayout={(event) =>
              storeChipOffset(caption, event.nativeEvent.layout.x)
            }
          >
            <Chip
              label={caption}
              accessibilityLabel={
                takenCaptions.has(caption) ? `${caption}, taken` : caption
              }
              icon={takenCaptions.has(caption) ? "checkmark-circle" : undefined}
              isSelected={caption === currentCaption}
              onPress={() => onSelect(caption)}
            />
          </View>
        ))}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  guide: { flexShrink: 1, paddingTop: 10 },
  prompt: { minHeight: SIZES.control, paddingHorizontal: SPACING.screen },
  chips: { gap: SPACING.small, paddingHorizontal: SPACING.screen },
  wrappedChips: { flexDirection: "row", flexWrap: "wrap", rowGap: 0 },
});
