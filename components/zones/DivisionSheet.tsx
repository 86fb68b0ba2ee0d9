import groupBy from "lodash/groupBy";
import xor from "lodash/xor";
import { useMemo, useState, useTransition, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { BulkUpdateSheet } from "@/components/assignments/actions/BulkUpdateSheet";
import { KeepAssignedCheckbox } from "@/components/assignments/actions/KeepAssignedCheckbox";
import { OfflineMap } from "@/components/map/OfflineMap";
import type { MapPin } from "@/components/map/types";
import { Avatar } from "@/components/ui/Avatar";
import { ListCard } from "@/components/ui/Card";
import { ListRow, SelectableRow } from "@/components/ui/ListRow";
import { RADII, SPACING } from "@/constants/theme";
import {
  useBulkUpdate,
  type BulkUpdateProps,
} from "@/hooks/assignments/useBulkUpdate";
import { useOfflineState } from "@/hooks/useOfflineState";
import { useDivision } from "@/hooks/zones/useDivision";
import {
  compareUserNames,
  getInitials,
  isActiveAgent,
} from "@/lib/accounts/users";
import type { Assignment, User } from "@/lib/api/types";
import { formatCount, formatNumber, joinDetails } from "@/lib/format/text";
import {
  findAssignmentCentroid,
  type DivisionMethod,
} from "@/lib/zones/division";
import { summarizeCities } from "@/lib/zones/labels";

function createSharePin(agent: User, share: Assignment[]): MapPin | null {
  const centre = findAssignmentCentroid(share);
  return (
    centre && {
      ...centre,
      id: agent.id,
      text: getInitials(agent.display_name),
      accessibilityLabel: agent.display_name,
      tone: "neutral",
      isSelected: true,
      isStandalone: true,
    }
  );
}

/** Shows what each agent would get, before anything is assigned. */
export function DivisionSheet({
  method,
  ...props
}: BulkUpdateProps & { method: DivisionMethod }): ReactNode {
  const { assignments, onClose } = props;
  const users = useOfflineState((state) => state.users);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const [keepsAssigned, setKeepsAssigned] = useState(() =>
    assignments.some(({ agent_id }) => agent_id === null),
  );
  const [isSaving, startSaving] = useTransition();
  const agents = useMemo(
    () => [...users.values()].filter(isActiveAgent).sort(compareUserNames),
    [users],
  );
  const agentIds = useMemo(
    () => agents.map(({ id }) => id).filter((id) => !excludedIds.includes(id)),
    [agents, excludedIds],
  );
  const { division, getSkipReason } = useDivision(assignments, {
    method,
    agentIds,
    keepsAssigned,
  });
  const { partition, saveUpdates } = useBulkUpdate(props, getSkipReason);
  const { eligibleAssignments } = partition;
  const shares = groupBy(eligibleAssignments, ({ id }) => division.get(id));
  const pins = agents.flatMap(
    (agent) => createSharePin(agent, shares[agent.id] ?? []) ?? [],
  );
  const agentCountText = formatCount(pins.length, "agent");

  function submitDivision(): void {
    startSaving(() =>
      saveUpdates(
        ({ id }) => ({ agent_id: division.get(id) }),
        `assigned to ${agentCountText}`,
      ),
    );
  }

  function renderAgent({ id, display_name }: User): ReactNode {
    const share = shares[id];
    const rowProps = {
      title: display_name,
      subtitle: share
        ? joinDetails(
            formatCount(share.length, "order"),
            summarizeCities(share),
          )
        : "Gets none",
      leading: <Avatar name={display_name} isMuted={!share} />,
    };
    if (method === "zone") return share && <ListRow key={id} {...rowProps} />;
    return (
      <SelectableRow
        key={id}
        {...rowProps}
        role="checkbox"
        isSelected={!excludedIds.includes(id)}
        onPress={() => setExcludedIds((ids) => xor(ids, [id]))}
      />
    );
  }

  return (
    <BulkUpdateSheet
      title={method === "zone" ? "Assign by zone" : "Divide by area"}
      assignments={assignments}
      partition={partition}
      submitButton={{
        label:
          pins.length > 0
            ? `Assign ${formatNumber(eligibleAssignments.length)} to ${agentCountText}`
            : "Nothing to assign",
        isLoading: isSaving,
        onPress: submitDivision,
      }}
      overrideLabel="Reassign anyway"
      onClose={onClose}
    >
      {pins.length > 0 && (
        <OfflineMap
          isStatic
          pins={pins}
          fitPadding={SPACING.large}
          style={styles.map}
        />
      )}
      <KeepAssignedCheckbox
        assignments={assignments}
        isChecked={keepsAssigned}
        onChange={setKeepsAssigned}
      />
      {(method === "area" || pins.length > 0) && (
        <ListCard>{agents.map(renderAgent)}</ListCard>
      )}
    </BulkUpdateSheet>
  );
}

const styles = StyleSheet.create({
  map: { height: 220, borderRadius: RADII.card },
});
