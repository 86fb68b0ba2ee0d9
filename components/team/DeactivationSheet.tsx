import { useMemo, type ReactNode } from "react";

import { SelectField } from "@/components/form/SelectField";
import { SubmitFooter } from "@/components/form/SubmitFooter";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useSession } from "@/context/SessionContext";
import { useTeamRefresh } from "@/hooks/team/useTeamRefresh";
import { useAgentOptions } from "@/hooks/useAgentOptions";
import { useCurrentUser, useOfflineState } from "@/hooks/useOfflineState";
import { useRequestForm } from "@/hooks/useRequestForm";
import { useToast } from "@/hooks/useToast";
import type { User } from "@/lib/api/types";
import { getActiveTowEvent } from "@/lib/assignments/towState";
import { formatCount } from "@/lib/format/text";
import {
  buildDeactivationRequest,
  createReassignmentOptions,
  deactivationSchema,
  describeDeactivation,
  groupUnfinishedAssignmentsByAgent,
  isLastActiveManager,
} from "@/lib/team/members";
import { deactivateMember } from "@/lib/team/teamRequests";

interface DeactivationSheetProps {
  member: User;
  onClose(): void;
}

export function DeactivationSheet(props: DeactivationSheetProps): ReactNode {
  const isBlocked = useOfflineState(({ users }) =>
    isLastActiveManager(props.member, users.values()),
  );
  if (!isBlocked) return <DeactivationFormSheet {...props} />;
  return (
    <Sheet
      title="You’re the only manager"
      onClose={props.onClose}
      footer={<Button label="Got it" fill onPress={props.onClose} />}
    >
      <Text color="secondaryText">
        Your company needs at least one active manager. Invite another, and you
        can deactivate this account once they’ve joined.
      </Text>
    </Sheet>
  );
}

function DeactivationFormSheet({
  member,
  onClose,
}: DeactivationSheetProps): ReactNode {
  const { api } = useSession();
  const showToast = useToast();
  const refreshTeam = useTeamRefresh();
  const agentOptions = useAgentOptions();
  const isCurrentUser = useCurrentUser().id === member.id;
  const assignments = useOfflineState((state) => state.assignments);
  const unfinishedAssignments = useMemo(
    () =>
      groupUnfinishedAssignmentsByAgent(assignments.values()).get(member.id) ??
      [],
    [assignments, member.id],
  );
  const towedCount = unfinishedAssignments.filter(getActiveTowEvent).length;
  const hasUnfinishedAssignments = unfinishedAssignments.length > 0;
  const { form, submission } = useRequestForm({
    schema: deactivationSchema,
    defaultValues: {
      agentId: hasUnfinishedAssignments ? undefined : member.id,
    },
    sendRequest: ({ agentId }) =>
      deactivateMember(
        api,
        member.id,
        buildDeactivationRequest(member, agentId),
      ),
    onSuccess: (reassignedCount) => {
      void refreshTeam();
      showToast({ message: describeDeactivation(member, reassignedCount) });
      onClose();
    },
  });

  return (
    <Sheet
      title={
        isCurrentUser
          ? "Deactivate your account?"
          : `Deactivate ${member.display_name}?`
      }
      onClose={onClose}
      footer={
        <SubmitFooter
          label={towedCount > 0 ? "Deactivate anyway" : "Deactivate"}
          variant="destructive"
          errorTitle="Couldn’t finish"
          submission={submission}
        />
      }
    >
      <Text color="secondaryText">
        {isCurrentUser
          ? "You’ll be signed out at once, and only another manager can reactivate you."
          : "They’re signed out at once, and their history stays. Work still on their phone can’t be sent unless you reactivate them."}
      </Text>
      {towedCount > 0 && (
        <Banner
          tone="danger"
          icon="link"
          title={`${formatCount(towedCount, "vehicle")} on hook`}
          message="Let them finish first, or their recovery won’t reach you."
        />
      )}
      {hasUnfinishedAssignments && (
        <SelectField
          control={form.control}
          name="agentId"
          label={`Give ${formatCount(unfinishedAssignments.length, "unfinished assignment")} to`}
          icon="swap-horizontal"
          options={createReassignmentOptions(member, agentOptions)}
        />
      )}
    </Sheet>
  );
}
