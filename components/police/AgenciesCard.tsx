import { useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { useOfflineState } from "@/hooks/useOfflineState";
import { usePhoneCall } from "@/hooks/usePhoneCall";
import { getRepossession } from "@/lib/assignments/towState";
import { formatPhoneNumber } from "@/lib/format/text";
import { getCoordinates } from "@/lib/location/position";
import { listCallableAgencies } from "@/lib/towing/policeAgencies";

const COLLAPSED_AGENCY_COUNT = 2;

interface AgenciesCardProps extends AssignmentProps {
  onCall(agencyName: string): void;
}

/** The agencies that the company has called before, nearest to the tow first. */
export function AgenciesCard({
  assignment,
  onCall,
}: AgenciesCardProps): ReactNode {
  const company = useOfflineState((state) => state.company);
  const callNumber = usePhoneCall();
  const [isExpanded, setIsExpanded] = useState(false);
  const position =
    getCoordinates(getRepossession(assignment) ?? assignment) ??
    getCoordinates({ lat: assignment.zip_lat, lng: assignment.zip_lng });
  const agencies = listCallableAgencies(company, position);
  const shownAgencies = isExpanded
    ? agencies
    : agencies.slice(0, COLLAPSED_AGENCY_COUNT);
  if (agencies.length === 0) return null;
  return (
    <ListCard title="Called before">
      {shownAgencies.map(({ name, phone }) => (
        <ListRow
          key={name}
          title={name}
          subtitle={formatPhoneNumber(phone)}
          trailing={
            <Button
              label="Call"
              accessibilityLabel={`Call ${name}`}
              icon="call"
              size="small"
              onPress={() => {
                onCall(name);
                callNumber(phone);
              }}
            />
          }
        />
      ))}
      {shownAgencies.length < agencies.length && (
        <ListRow
          title={`Show all ${agencies.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListCard>
  );
}
