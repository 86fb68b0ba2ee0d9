import { useQueryClient } from "@tanstack/react-query";
import {
  Fragment,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useSession } from "@/context/SessionContext";
import { useCurrentUser, useOfflineState } from "@/hooks/useOfflineState";
import { formatCount } from "@/lib/format/text";

/**
 * When the user's role changes, empties the query cache and remounts `children`, so that
 * no screen keeps a record that it loaded under the previous role.
 */
export function RoleBoundary({ children }: PropsWithChildren): ReactNode {
  const { store } = useSession();
  const queryClient = useQueryClient();
  const { role } = useCurrentUser();
  const [acknowledgedRole, setAcknowledgedRole] = useState(role);

  // A store listener runs before the render that remounts the screens.
  useEffect(
    () =>
      store.subscribe(({ user }, previousState) => {
        if (user.role !== previousState.user.role) queryClient.removeQueries();
      }),
    [queryClient, store],
  );

  return (
    <>
      <Fragment key={role}>{children}</Fragment>
      {role !== acknowledgedRole && (
        <RoleChangeNotice
          isManager={role === "manager"}
          onClose={() => setAcknowledgedRole(role)}
        />
      )}
    </>
  );
}

function RoleChangeNotice({
  isManager,
  onClose,
}: {
  isManager: boolean;
  onClose(): void;
}): ReactNode {
  const queuedCount = useOfflineState((state) => state.queuedOperations.length);
  return (
    <Sheet
      title={isManager ? "You’re now a manager" : "You’re now an agent"}
      onClose={onClose}
      footer={<Button label="Got it" fill onPress={onClose} />}
    >
      {!isManager && queuedCount > 0 && (
        <Banner
          tone="danger"
          title={`${formatCount(queuedCount, "change")} still in your sync queue`}
          message="An agent can’t hold, close or edit an order. If one is a hold, call the office now."
        />
      )}
      <Text color="secondaryText">
        {isManager
          ? "You can see every assignment, and manage the team and settings."
          : "You see only the assignments that are given to you."}
      </Text>
    </Sheet>
  );
}
