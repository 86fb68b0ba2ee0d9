import { useState, type ReactNode } from "react";

import { ChoiceGroup } from "@/components/form/ChoiceGroup";
import { Field } from "@/components/form/Field";
import { ContactDetailsSheet } from "@/components/team/ContactDetailsSheet";
import { useSession } from "@/context/SessionContext";
import { ROLE_LABELS } from "@/lib/accounts/users";
import type { User } from "@/lib/api/types";
import { createOptions } from "@/lib/forms/options";
import { createInvitation } from "@/lib/team/invitations";

const ROLE_OPTIONS = createOptions(ROLE_LABELS);
const ROLE_HINTS: Record<User["role"], string> = {
  agent: "Sees and works only the assignments you give them.",
  manager: "Sees every assignment, and manages the team and settings.",
};

export function InvitationSheet({ onClose }: { onClose(): void }): ReactNode {
  const { api } = useSession();
  const [role, setRole] = useState<User["role"]>("agent");
  return (
    <ContactDetailsSheet
      title="Invite a teammate"
      subtitle="They get a code by e-mail and text."
      submitLabel="Send invitation"
      successMessage="Sending the invitation"
      errorTitle="Invitation not sent"
      unknownOutcomeText={{
        title: "The invitation may have been sent",
        message:
          "Close this and look under Invited. If it isn’t there, send it again.",
      }}
      defaultValues={{ display_name: "", email: "", phone: "" }}
      sendRequest={(details) => createInvitation(api, { ...details, role })}
      onClose={onClose}
    >
      <Field label="Role" hint={ROLE_HINTS[role]}>
        <ChoiceGroup
          label="Role"
          options={ROLE_OPTIONS}
          value={role}
          onChange={setRole}
        />
      </Field>
    </ContactDetailsSheet>
  );
}
