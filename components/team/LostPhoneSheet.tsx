import type { ReactNode } from "react";
import { z } from "zod";

import { RequestSheet } from "@/components/form/RequestSheet";
import { UnsentWorkBanner } from "@/components/team/AccessChangeWarnings";
import { Text } from "@/components/ui/Text";
import { useSession } from "@/context/SessionContext";
import { useCurrentUser } from "@/hooks/useOfflineState";
import { useRequestForm } from "@/hooks/useRequestForm";
import { useToast } from "@/hooks/useToast";
import type { User } from "@/lib/api/types";
import { revokeMemberDevices } from "@/lib/team/teamRequests";

const emptySchema = z.object({});

interface LostPhoneSheetProps {
  member: User;
  onClose(): void;
}

export function LostPhoneSheet({
  member,
  onClose,
}: LostPhoneSheetProps): ReactNode {
  const { api } = useSession();
  const showToast = useToast();
  const isCurrentUser = useCurrentUser().id === member.id;
  const name = member.display_name;
  const { submission } = useRequestForm({
    schema: emptySchema,
    defaultValues: {},
    sendRequest: () => revokeMemberDevices(api, member.id),
    onSuccess: () => {
      showToast({ message: `${name} is signed out everywhere` });
      onClose();
    },
  });

  return (
    <RequestSheet
      title={`Sign ${isCurrentUser ? "yourself" : name} out of every phone?`}
      submission={submission}
      submitProps={{
        label: "Sign out and erase",
        variant: "destructive",
        errorTitle: "Not signed out",
        unknownOutcomeText: {
          title: "The phones may have been signed out",
          message: "The server didn’t confirm it. Try again to be sure.",
        },
      }}
      onClose={onClose}
    >
      <UnsentWorkBanner
        memberId={member.id}
        consequence="It arrives only after a new sign-in on that phone."
      />
      <Text>
        Each phone erases its orders, photos and documents the next time
        Hookline connects. Unsent work is kept.
      </Text>
      <Text color="secondaryText">
        {isCurrentUser
          ? "That includes this phone, where you can sign in again at once. Change your password if the lost one had it saved."
          : "They can sign in again at once, and should change their password if the phone had it saved."}{" "}
        If others used that phone, do this for them too.
      </Text>
    </RequestSheet>
  );
}
