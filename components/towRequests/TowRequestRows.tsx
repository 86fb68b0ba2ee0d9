import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";

import { DriverSheet } from "@/components/towRequests/DriverSheet";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useDriverCandidates } from "@/hooks/towing/useDriverCandidates";
import { useOwnRequestText } from "@/hooks/towing/useTowRequests";
import { useServerTimeMs } from "@/hooks/useCurrentTime";
import { useOfflineState } from "@/hooks/useOfflineState";
import { describeAsset } from "@/lib/assignments/labels";
import { describeNearestDrivers } from "@/lib/dispatch/drivers";
import { joinDetails } from "@/lib/format/text";
import {
  describeRequestForManager,
  type OpenTowRequest,
} from "@/lib/towing/towRequests";

/** On Dispatch, for a request that needs a driver. */
export function DriverNeededRow(props: OpenTowRequest): ReactNode {
  const { assignment, request } = props;
  const router = useRouter();
  const serverTimeMs = useServerTimeMs();
  const users = useOfflineState((state) => state.users);
  const { candidates, areShiftsKnown } = useDriverCandidates(
    assignment,
    request,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const text = describeRequestForManager(request, users, serverTimeMs);
  return (
    <>
      <ListRow
        title={joinDetails(text.title, describeAsset(assignment))}
        subtitle={
          areShiftsKnown
            ? `${text.message}\n${describeNearestDrivers(candidates)}`
            : text.message
        }
        leading={<IconTile icon="megaphone" tone="warning" />}
        // The order has the button that calls a silent driver.
        onPress={() =>
          request.driver_id
            ? router.navigate(`/assignments/${assignment.id}`)
            : setIsSheetOpen(true)
        }
      />
      {isSheetOpen && (
        <DriverSheet {...props} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

/** On Home, for the request's spotter or driver. */
export function OwnRequestRow({
  assignment,
  request,
}: OpenTowRequest): ReactNode {
  const router = useRouter();
  const { title, tone } = useOwnRequestText(request);
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(describeAsset(assignment), assignment.case_number)}
      leading={<IconTile icon="megaphone" tone={tone} />}
      onPress={() => router.navigate(`/assignments/${assignment.id}`)}
    />
  );
}
