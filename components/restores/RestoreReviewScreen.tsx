import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { IncompleteDataBanner } from "@/components/dispatch/IncompleteDataBanner";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { AssignmentSections } from "@/components/restores/AssignmentSections";
import { ReviewSection } from "@/components/restores/ReviewSection";
import {
  LostUserChangesSection,
  SignedOutMembersSection,
} from "@/components/restores/TeamSections";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useSession } from "@/context/SessionContext";
import {
  useHasUnreviewedRestore,
  useRestoreReview,
} from "@/hooks/restores/useRestoreReview";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useIsOnline, useOfflineState } from "@/hooks/useOfflineState";
import { useWriteRequest } from "@/hooks/useWriteRequest";
import { markRestoreReviewed } from "@/lib/dispatch/restoreReview";
import { formatTimePhrase } from "@/lib/format/dates";
import { isWithdrawal } from "@/lib/store/operationRules";

const TITLE = "Restore review";

/** What no phone can repeat by itself. */
const MANUAL_CHECKS = [
  {
    title: "Releases and edits",
    subtitle:
      "Lost ones aren’t repeated. Each phone’s sync queue lists its own.",
    icon: "sync",
    path: "/sync-queue",
  },
  {
    title: "Clients’ latest files",
    subtitle: "Import them again, for holds that no phone had seen.",
    icon: "document-attach",
    path: "/import",
  },
  {
    title: "Hold links",
    subtitle:
      "Check your e-mail for recent holds. A revoked link may work again, and a new one may be gone.",
    icon: "link",
    path: "/clients",
  },
  {
    title: "Passwords and lost phones",
    subtitle:
      "An old password may work again. Report lost phones again, and resend invitations.",
    icon: "key",
    path: "/team",
  },
] as const;

function FinishButton(): ReactNode {
  const session = useSession();
  const isOnline = useIsOnline();
  const hasPendingHolds = useOfflineState(({ queuedOperations }) =>
    queuedOperations.some(
      ({ state, operation }) => state === "pending" && isWithdrawal(operation),
    ),
  );
  const hasUnreviewedRestore = useHasUnreviewedRestore();
  const requestConfirmation = useConfirmation();
  const { runRequest, isPending } = useWriteRequest(() => session.syncNow());

  async function finishReview(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Finish the review?",
      message: hasUnreviewedRestore
        ? "Agents will be told that every open order is active, and these lists go away."
        : "These lists go away.",
      confirmLabel: "Finish",
    });
    if (!isConfirmed) return;
    runRequest({
      sendRequest: async (api) => {
        await markRestoreReviewed(api);
        await session.markKnownRecordsReviewed();
      },
      successMessage: "Review finished",
      errorTitle: "Review not finished",
      unknownOutcomeMessage:
        "The server didn’t confirm. If the review is still open, try again.",
    });
  }

  return (
    <Button
      label={hasPendingHolds ? "Sending holds…" : "Finish review"}
      fill
      disabled={!isOnline || hasPendingHolds}
      isLoading={isPending}
      onPress={finishReview}
    />
  );
}

export function RestoreReviewScreen(): ReactNode {
  const router = useRouter();
  const restore = useRestoreReview();
  const hasUnreviewedRestore = useHasUnreviewedRestore();
  if (!restore)
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title="Nothing to review"
          message="Agents can confirm orders as usual."
        >
          <Button
            label="Back to Dispatch"
            onPress={() => router.dismissTo("/")}
          />
        </EmptyState>
      </Screen>
    );

  const { restoredAt, review } = restore;
  return (
    <Screen title={TITLE} footer={<FinishButton />}>
      <ScrollContent>
        <Banner
          tone="warning"
          icon="server"
          title={`Server restored ${formatTimePhrase(restoredAt)}`}
          message={
            hasUnreviewedRestore
              ? "Changes since its backup were lost. Until you finish this review, agents are told to call the office before they hook."
              : "Another manager has reviewed it, but this phone knows of the changes below."
          }
        />
        <IncompleteDataBanner />
        <AssignmentSections review={review} />
        <LostUserChangesSection changes={review.lostUserChanges} />
        <SignedOutMembersSection restoredAt={restoredAt} />
        <ReviewSection
          title="Check these yourself"
          advice="No phone can bring these back."
          items={[...MANUAL_CHECKS]}
          renderRow={({ title, subtitle, icon, path }) => (
            <ListRow
              key={path}
              title={title}
              subtitle={subtitle}
              leading={<IconTile icon={icon} />}
              onPress={() => router.navigate(path)}
            />
          )}
        />
      </ScrollContent>
    </Screen>
  );
}
