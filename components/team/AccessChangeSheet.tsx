import { useMemo, useState, type ReactNode } from "react";

import { RequestSheet } from "@/components/form/RequestSheet";
import { SelectField } from "@/components/form/SelectField";
import {
  OpenDutiesBanner,
  SentInvitationsBanner,
  UnsentWorkBanner,
} from "@/components/team/AccessChangeWarnings";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useTeam } from "@/hooks/team/useTeam";
import { useTeamRefresh } from "@/hooks/team/useTeamRefresh";
import { useAgentOptions } from "@/hooks/useAgentOptions";
import { useOfflineState } from "@/hooks/useOfflineState";
import { useRequestForm } from "@/hooks/useRequestForm";
import { useToast } from "@/hooks/useToast";
import { getUserName } from "@/lib/accounts/users";
import type { Schemas, User } from "@/lib/api/types";
import { formatCount } from "@/lib/format/text";
import {
  buildReassignmentTarget,
  createReassignmentOptions,
  describeReassignment,
  groupUnfinishedAssignmentsByAgent,
  isLastActiveManager,
  reassignmentSchema,
} from "@/lib/team/members";
import { listOpenDuties } from "@/lib/team/openWork";

interface AccessChangeSheetProps {
  /** As it was when the sheet opened. */
  member: User;
  title: string;
  description: string;
  unsentWorkConsequence: string;
  /** What becomes of assignments that stay with the member. Omit it to offer no reassignment. */
  keepDescription?: string;
  submitLabel: string;
  isDestructive?: boolean;
  successMessage: string;
  unknownOutcomeTitle: string;
  sendRequest(
    reassignment: Schemas["ReassignmentTarget"] | null,
  ): Promise<Schemas["AccessChangeResponse"]>;
  onClose(): void;
}

/** Confirms a deactivation or role change, with the work that it would interrupt. */
export function AccessChangeSheet(props: AccessChangeSheetProps): ReactNode {
  const isBlocked = useOfflineState(({ users }) =>
    isLastActiveManager(props.member, users.values()),
  );
  if (!isBlocked) return <AccessChangeForm {...props} />;
  return (
    <Sheet
      title="You’re the only manager"
      onClose={props.onClose}
      footer={<Button label="Got it" fill onPress={props.onClose} />}
    >
      <Text color="secondaryText">
        Your company needs at least one active manager. Promote an agent or
        invite another manager first.
      </Text>
    </Sheet>
  );
}

function AccessChangeForm({
  member,
  keepDescription,
  isDestructive,
  sendRequest,
  onClose,
  ...texts
}: AccessChangeSheetProps): ReactNode {
  const showToast = useToast();
  const refreshTeam = useTeamRefresh();
  const agentOptions = useAgentOptions();
  const users = useOfflineState((state) => state.users);
  const assignments = useOfflineState((state) => state.assignments);
  const unfinishedCount = useMemo(
    () =>
      groupUnfinishedAssignmentsByAgent(assignments.values()).get(member.id)
        ?.length ?? 0,
    [assignments, member.id],
  );
  const duties = useMemo(
    () =>
      listOpenDuties(assignments.values()).filter(
        ({ userId }) => userId === member.id,
      ),
    [assignments, member.id],
  );
  const unsentCount = useTeam().data?.find(
    ({ id }) => id === member.id,
  )?.unsent_count;
  const hasOpenWork = duties.length > 0 || Boolean(unsentCount);

  // Fixed at opening, so that a required field never disappears.
  const [isChoiceRequired] = useState(
    keepDescription !== undefined && unfinishedCount > 0,
  );

  const { form, submission } = useRequestForm({
    schema: reassignmentSchema,
    defaultValues: { agentId: isChoiceRequired ? undefined : member.id },
    sendRequest: ({ agentId }) =>
      sendRequest(buildReassignmentTarget(member, agentId)).finally(
        () => void refreshTeam(),
      ),
    onSuccess: ({ reassigned_count }, { agentId }) => {
      const agentName = agentId && getUserName(users, agentId);
      showToast(
        reassigned_count > 0
          ? {
              message: `${texts.successMessage}. ${describeReassignment(reassigned_count, agentName)}.`,
              tone: "info",
            }
          : { message: texts.successMessage },
      );
      onClose();
    },
  });

  return (
    <RequestSheet
      title={texts.title}
      submission={submission}
      submitProps={{
        label: hasOpenWork ? `${texts.submitLabel} anyway` : texts.submitLabel,
        variant: isDestructive ? "destructive" : "primary",
        errorTitle: "Couldn’t finish",
        unknownOutcomeText: {
          title: texts.unknownOutcomeTitle,
          message: "The server didn’t confirm it. Try again to be sure.",
        },
      }}
      onClose={onClose}
    >
      <OpenDutiesBanner duties={duties} />
      <UnsentWorkBanner
        memberId={member.id}
        consequence={texts.unsentWorkConsequence}
      />
      <SentInvitationsBanner memberId={member.id} />
      <Text color="secondaryText">{texts.description}</Text>
      {keepDescription && (isChoiceRequired || unfinishedCount > 0) && (
        <SelectField
          control={form.control}
          name="agentId"
          label={`Give ${formatCount(unfinishedCount, "unfinished assignment")} to`}
          icon="swap-horizontal"
          options={createReassignmentOptions(
            member,
            agentOptions,
            keepDescription,
          )}
        />
      )}
    </RequestSheet>
  );
}
