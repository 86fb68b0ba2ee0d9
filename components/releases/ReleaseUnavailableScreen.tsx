import type { ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useGoBack } from "@/hooks/useGoBack";
import { RELEASE_STATE_TEXTS } from "@/lib/releases/labels";
import type { ReleaseState } from "@/lib/rules/releaseState";

/** Replaces a form that a link or an old draft opened. */
export function ReleaseUnavailableScreen({
  title,
  state,
}: {
  title: string;
  state: ReleaseState;
}): ReactNode {
  const goBack = useGoBack();
  return (
    <Screen title={title}>
      <ScrollContent>
        <EmptyState icon="hand-left" {...RELEASE_STATE_TEXTS[state]}>
          <Button label="Go back" onPress={goBack} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
