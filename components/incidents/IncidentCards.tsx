import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { IncidentRow } from "@/components/incidents/IncidentRow";
import { ResolutionSheet } from "@/components/incidents/ResolutionSheet";
import { Button } from "@/components/ui/Button";
import { Card, ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { SPACING } from "@/constants/theme";
import { useIsManager } from "@/hooks/useOfflineState";
import type { Incident } from "@/lib/rules/incidents";
import { listUnresolvedIncidents } from "@/lib/rules/incidents";

/** For managers. The sheet keeps its input if another manager resolves the incident. */
export function UnresolvedIncidentCards({
  assignment,
}: AssignmentProps): ReactNode {
  const [selectedIncident, setSelectedIncident] = useState<Incident>();
  return (
    <>
      {listUnresolvedIncidents(assignment).map((incident) => (
        <Card key={incident.id} title="Incident needs you" titleColor="danger">
          <IncidentRow assignment={assignment} incident={incident} />
          <Button
            label="Resolve incident"
            icon="checkmark"
            size="small"
            onPress={() => setSelectedIncident(incident)}
          />
        </Card>
      ))}
      {selectedIncident && (
        <ResolutionSheet
          incident={selectedIncident}
          onClose={() => setSelectedIncident(undefined)}
        />
      )}
    </>
  );
}

/** Newest first, without those in `UnresolvedIncidentCards`. */
export function IncidentsCard({ assignment }: AssignmentProps): ReactNode {
  const router = useRouter();
  const isManager = useIsManager();
  const incidents = assignment.incidents
    .filter(({ resolved_at }) => resolved_at || !isManager)
    .reverse();
  return (
    <ListCard title={incidents.length > 0 ? "Incidents" : undefined}>
      {incidents.map((incident) => (
        <View key={incident.id} style={styles.row}>
          <IncidentRow assignment={assignment} incident={incident} />
        </View>
      ))}
      <ListRow
        title="Report an incident"
        leading={<IconTile icon="warning-outline" />}
        onPress={() => router.push(`/assignments/${assignment.id}/incident`)}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.card, paddingVertical: SPACING.gap },
});
