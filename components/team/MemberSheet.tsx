import type { ReactNode } from "react";

import { SAVE_FAILURE_PROPS } from "@/components/form/SubmitFooter";
import { AccessChangeSheet } from "@/components/team/AccessChangeSheet";
import { ContactDetailsSheet } from "@/components/team/ContactDetailsSheet";
import { LostPhoneSheet } from "@/components/team/LostPhoneSheet";
import { useSession } from "@/context/SessionContext";
import { useCurrentUser } from "@/hooks/useOfflineState";
import type { User } from "@/lib/api/types";
import { formatPhoneNumber } from "@/lib/format/text";
import { pickChangedValues } from "@/lib/forms/changedValues";
import {
  changeMemberRole,
  deactivateMember,
  updateContactDetails,
} from "@/lib/team/teamRequests";

export interface MemberAction {
  type: "edit" | "promote" | "demote" | "revoke_devices" | "deactivate";
  /** As it was when the action was chosen. */
  member: User;
}

interface SheetProps {
  member: User;
  onClose(): void;
}

/** The sheet of an action from a member's menu. */
export function MemberSheet({
  type,
  ...props
}: MemberAction & SheetProps): ReactNode {
  switch (type) {
    case "edit":
      return <EditSheet {...props} />;
    case "promote":
      return <PromotionSheet {...props} />;
    case "demote":
      return <DemotionSheet {...props} />;
    case "revoke_devices":
      return <LostPhoneSheet {...props} />;
    case "deactivate":
      return <DeactivationSheet {...props} />;
  }
}

function EditSheet({
  member: { id, display_name, email, phone },
  onClose,
}: SheetProps): ReactNode {
  const { api } = useSession();
  const initialDetails = {
    display_name,
    email,
    phone: formatPhoneNumber(phone),
  };
  return (
    <ContactDetailsSheet
      title="Edit contact details"
      subtitle="Reset codes and hold alerts go to these."
      submitLabel="Save"
      successMessage="Contact details saved"
      {...SAVE_FAILURE_PROPS}
      defaultValues={initialDetails}
      sendRequest={(details) =>
        updateContactDetails(
          api,
          id,
          pickChangedValues(details, initialDetails),
        )
      }
      onClose={onClose}
    />
  );
}

function PromotionSheet({ member, onClose }: SheetProps): ReactNode {
  const { api } = useSession();
  const name = member.display_name;
  return (
    <AccessChangeSheet
      member={member}
      title={`Make ${name} a manager?`}
      description="They’ll see every assignment, and manage the team and settings. Managers don’t work run lists, so theirs are kept as history."
      unsentWorkConsequence="Unsent work is rejected if you give its assignment away."
      keepDescription="A manager can still recover them"
      submitLabel="Make manager"
      successMessage={`${name} is now a manager`}
      unknownOutcomeTitle="The role may have changed"
      sendRequest={(reassignment) =>
        changeMemberRole(api, member.id, { role: "manager", reassignment })
      }
      onClose={onClose}
    />
  );
}

function DemotionSheet({ member, onClose }: SheetProps): ReactNode {
  const { api } = useSession();
  const isCurrentUser = useCurrentUser().id === member.id;
  const name = member.display_name;
  return (
    <AccessChangeSheet
      member={member}
      title={`Make ${isCurrentUser ? "yourself" : name} an agent?`}
      description={
        isCurrentUser
          ? "You’ll see only your own assignments, and only another manager can undo this."
          : "They’ll see only the assignments that you give them."
      }
      unsentWorkConsequence="Unsent holds and edits will be rejected."
      submitLabel="Make agent"
      successMessage={`${name} is now an agent`}
      unknownOutcomeTitle="The role may have changed"
      sendRequest={() => changeMemberRole(api, member.id, { role: "agent" })}
      onClose={onClose}
    />
  );
}

function DeactivationSheet({ member, onClose }: SheetProps): ReactNode {
  const { api } = useSession();
  const isCurrentUser = useCurrentUser().id === member.id;
  const name = member.display_name;
  return (
    <AccessChangeSheet
      member={member}
      title={`Deactivate ${isCurrentUser ? "your account" : name}?`}
      description={
        isCurrentUser
          ? "You’ll be signed out at once, and only another manager can reactivate you."
          : "They’re signed out at once, and their phones erase their orders. Their history stays."
      }
      unsentWorkConsequence="Unsent work can’t arrive while the account is deactivated."
      keepDescription="Nobody works them meanwhile"
      submitLabel="Deactivate"
      isDestructive
      successMessage={`${name} deactivated`}
      unknownOutcomeTitle="The account may have been deactivated"
      sendRequest={(reassignment) =>
        deactivateMember(api, member.id, { reassignment })
      }
      onClose={onClose}
    />
  );
}
