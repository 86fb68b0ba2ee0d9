import type { ReactNode } from "react";

import { ContactDetailsSheet } from "@/components/team/ContactDetailsSheet";
import { useSession } from "@/context/SessionContext";
import type { User } from "@/lib/api/types";
import { formatPhoneNumber } from "@/lib/format/text";
import { updateContactDetails } from "@/lib/team/teamRequests";

interface EditMemberSheetProps {
  member: User;
  onClose(): void;
}

export function EditMemberSheet({
  member: { id, display_name, email, phone },
  onClose,
}: EditMemberSheetProps): ReactNode {
  const { api } = useSession();
  return (
    <ContactDetailsSheet
      title="Edit contact details"
      subtitle="Reset codes and hold alerts go to these."
      submitLabel="Save"
      successMessage="Contact details saved"
      errorTitle="Not saved"
      defaultValues={{ display_name, email, phone: formatPhoneNumber(phone) }}
      sendRequest={(details) => updateContactDetails(api, id, details)}
      onClose={onClose}
    />
  );
}
