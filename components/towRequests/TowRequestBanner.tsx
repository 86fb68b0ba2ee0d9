import { useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { CallOfficeButton } from "@/components/confirmations/CallOfficeButton";
import { DriverSheet } from "@/components/towRequests/DriverSheet";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import { SPACING } from "@/constants/theme";
import { useTowRequestActions } from "@/hooks/towing/useTowRequestActions";
import {
  useIsRequestUnsent,
  useOwnRequestText,
} from "@/hooks/towing/useTowRequests";
import { useServerTimeMs } from "@/hooks/useCurrentTime";
import { useCurrentUser, useOfflineState } from "@/hooks/useOfflineState";
import { usePhoneCall } from "@/hooks/usePhoneCall";
import { findOpenTowRequest } from "@/lib/rules/towRequests";
import {
  describeRequestForManager,
  type OpenTowRequest,
} from "@/lib/towing/towRequests";

const BUTTON_PROPS = { variant: "surface", size: "small", fill: true } as const;

const UNSENT_CHANGE_TEXT = {
  title: "Your change isn’t sent yet",
  message: "The agents don’t know. Your phone keeps trying.",
};

function CallButton({ userId }: { userId: string }): ReactNode {
  const user = useOfflineState(({ users }) => users.get(userId));
  const callNumber = usePhoneCall();
  if (!user) return null;
  return (
    <Button
      {...BUTTON_PROPS}
      label={`Call ${user.display_name.split(" ")[0]}`}
      icon="call"
      onPress={() => callNumber(user.phone)}
    />
  );
}

function AgentBanner({ assignment, request }: OpenTowRequest): ReactNode {
  const isSpotter = useCurrentUser().id === request.created_by;
  const text = useOwnRequestText(request);
  const actions = useTowRequestActions(assignment, request);
  const otherUserId = isSpotter ? request.driver_id : request.created_by;
  return (
    <Banner icon="megaphone" {...text}>
      <Row gap={SPACING.small} wrap>
        {otherUserId ? (
          <CallButton userId={otherUserId} />
        ) : (
          <CallOfficeButton {...BUTTON_PROPS} />
        )}
        <Button
          {...BUTTON_PROPS}
          label={isSpotter ? "Cancel truck" : "Decline"}
          onPress={isSpotter ? actions.cancelRequest : actions.declineRequest}
        />
      </Row>
      {!isSpotter && request.state === "dispatched" && (
        <Button
          label="Accept and navigate"
          icon="navigate"
          onPress={actions.acceptRequest}
        />
      )}
    </Banner>
  );
}

function ManagerBanner(props: OpenTowRequest): ReactNode {
  const { assignment, request } = props;
  const serverTimeMs = useServerTimeMs();
  const users = useOfflineState((state) => state.users);
  const { cancelRequest } = useTowRequestActions(assignment, request);
  const isUnsent = useIsRequestUnsent(request);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Banner
      tone={request.state === "accepted" ? "info" : "warning"}
      icon="megaphone"
      {...describeRequestForManager(request, users, serverTimeMs)}
      {...(isUnsent && UNSENT_CHANGE_TEXT)}
    >
      <Row gap={SPACING.small} wrap>
        <CallButton userId={request.driver_id ?? request.created_by} />
        <Button
          {...BUTTON_PROPS}
          label="Cancel truck"
          onPress={cancelRequest}
        />
      </Row>
      <Button
        label={request.driver_id ? "Send someone else" : "Choose a driver"}
        variant={request.driver_id ? "surface" : "primary"}
        size="small"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DriverSheet {...props} onClose={() => setIsSheetOpen(false)} />
      )}
    </Banner>
  );
}

/** The open request's state, with the actions of the user's part in it. */
export function TowRequestBanner({ assignment }: AssignmentProps): ReactNode {
  const user = useCurrentUser();
  const request = findOpenTowRequest(assignment);
  if (!request) return null;
  if (user.role === "manager")
    return <ManagerBanner assignment={assignment} request={request} />;
  if ([request.created_by, request.driver_id].includes(user.id))
    return <AgentBanner assignment={assignment} request={request} />;
  // The assignment leaves this phone once the server has the decline.
  return (
    <Banner
      tone="warning"
      icon="megaphone"
      title="You declined this tow"
      message="The office doesn’t know yet. Your phone keeps trying."
    >
      <CallOfficeButton variant="surface" size="small" />
    </Banner>
  );
}
