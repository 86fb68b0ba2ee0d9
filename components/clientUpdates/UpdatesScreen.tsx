import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";

import { DraftsScreen } from "@/components/clientUpdates/DraftsScreen";
import { EmailList } from "@/components/clientUpdates/EmailList";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { ActionBanner } from "@/components/ui/ActionBanner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ChoiceGroup } from "@/components/form/ChoiceGroup";
import { RequestErrorState } from "@/components/ui/RequestErrorState";
import { SkeletonCards } from "@/components/ui/Skeleton";
import {
  useDraftsQuery,
  useEmailsQuery,
  useHasEmailSubscriptions,
  useUpdatesRefetch,
} from "@/hooks/clientUpdates/useUpdateQueries";
import { describeRequestError } from "@/lib/api/failureMessages";
import { formatCount, formatNumber } from "@/lib/format/text";

type UpdatesView = "drafts" | "emails";

function SetupState(): ReactNode {
  const router = useRouter();
  return (
    <EmptyState
      icon="mail"
      title="Keep your clients informed"
      message="Open a client and choose how often it gets updates. One is then drafted here for each of its open orders, for you to approve."
    >
      <Button
        label="Go to Clients"
        icon="briefcase"
        onPress={() => router.navigate("/clients")}
      />
    </EmptyState>
  );
}

export function UpdatesScreen({
  initialView,
}: {
  initialView: UpdatesView;
}): ReactNode {
  const [view, setView] = useState(initialView);
  const hasSubscriptions = useHasEmailSubscriptions();
  const { data: drafts, error: draftsError } = useDraftsQuery();
  const { data: emails, error: emailsError } = useEmailsQuery();
  const refetchUpdates = useUpdatesRefetch();
  const error = draftsError ?? emailsError;

  if (!drafts || !emails) {
    return (
      <Screen title="Updates due" navigationButton="menu">
        <ScrollContent>
          {error ? (
            <RequestErrorState error={error} onRetry={refetchUpdates} />
          ) : (
            <SkeletonCards />
          )}
        </ScrollContent>
      </Screen>
    );
  }
  if (!hasSubscriptions && emails.length === 0) {
    return (
      <Screen title="Updates due" navigationButton="menu">
        <ScrollContent>
          <SetupState />
        </ScrollContent>
      </Screen>
    );
  }

  const actionRequiredCount = emails.filter(
    (email) => email.is_action_required,
  ).length;
  const header = (
    <>
      <ChoiceGroup<UpdatesView>
        label="View"
        options={[
          {
            value: "drafts",
            label: `Drafts (${formatNumber(drafts.length)})`,
            icon: "create",
          },
          { value: "emails", label: "E-mails", icon: "mail" },
        ]}
        value={view}
        onChange={setView}
      />
      {error && (
        <ActionBanner
          tone="warning"
          title="This may be out of date"
          message={describeRequestError(error)}
          action={{ label: "Try again", onPress: refetchUpdates }}
        />
      )}
      {view === "drafts" && actionRequiredCount > 0 && (
        <ActionBanner
          tone="danger"
          title={`${formatCount(actionRequiredCount, "e-mail")} to check`}
          action={{ label: "Show", onPress: () => setView("emails") }}
        />
      )}
    </>
  );
  if (view === "drafts") {
    return (
      <DraftsScreen
        drafts={drafts}
        header={header}
        onAllApproved={() => setView("emails")}
      />
    );
  }
  return (
    <Screen title="Updates due" navigationButton="menu">
      <EmailList emails={emails} header={header} />
    </Screen>
  );
}
