import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ChecklistRow } from "@/components/recoveries/ChecklistRow";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import type { Handover } from "@/lib/api/types";
import { formatCount, joinDetails } from "@/lib/format/text";
import { describeProperty } from "@/lib/lots/entryLabels";
import { getLotEntry } from "@/lib/lots/lotEntries";
import {
  describeAssetCheck,
  getIdentifierLabel,
} from "@/lib/releases/assetCheck";
import {
  listMissingSteps,
  type HandoverFormInput,
  type HandoverStep,
} from "@/lib/releases/handoverForm";
import { ID_DOCUMENT_LABELS } from "@/lib/releases/labels";
import { findPropertyWarning } from "@/lib/releases/propertyWarning";

interface HandoverChecklistProps extends AssignmentProps {
  recipientType: Handover["recipient_type"];
  values: HandoverFormInput;
  onOpenStep(step: HandoverStep): void;
}

export function HandoverChecklist({
  assignment,
  recipientType,
  values,
  onOpenStep,
}: HandoverChecklistProps): ReactNode {
  const router = useRouter();
  const missingSteps = listMissingSteps(assignment, values);
  const warning = findPropertyWarning(assignment, recipientType);
  const remainingCount = missingSteps.length + (warning ? 1 : 0);
  const identifierLabel = getIdentifierLabel(assignment);
  const assetCheck = missingSteps.includes("asset_check")
    ? null
    : values.asset_check;
  const idCheck = values.id_check;
  const isSigned = !missingSteps.includes("signature");
  const photoCount = values.photo_ids.filter(Boolean).length;

  return (
    <ListCard
      title={
        remainingCount > 0
          ? `${formatCount(remainingCount, "thing")} left to do`
          : "All checks done"
      }
    >
      <ChecklistRow
        title={assetCheck ? `${identifierLabel} matches` : identifierLabel}
        subtitle={assetCheck ? describeAssetCheck(assetCheck) : "Not checked"}
        isDone={assetCheck !== null}
        button={
          assetCheck
            ? undefined
            : { label: "Check", accessibilityLabel: "Check the vehicle" }
        }
        onPress={() => onOpenStep("asset_check")}
      />
      <ChecklistRow
        title={idCheck ? "Photo ID checked" : "Photo ID"}
        subtitle={
          idCheck
            ? joinDetails(
                ID_DOCUMENT_LABELS[idCheck.id_document_type],
                idCheck.recipient_name,
              )
            : "Not checked"
        }
        isDone={idCheck !== null}
        button={
          idCheck
            ? undefined
            : { label: "Check", accessibilityLabel: "Check the photo ID" }
        }
        onPress={() => onOpenStep("id_check")}
      />
      <ChecklistRow
        title="Personal property"
        subtitle={warning?.summary ?? describeProperty(getLotEntry(assignment))}
        isDone={!warning}
        button={
          warning
            ? {
                label: warning.action.label,
                accessibilityLabel: `${warning.action.label} property`,
              }
            : undefined
        }
        onPress={() =>
          router.push(
            `/assignments/${assignment.id}/${warning?.action.subpath ?? "property"}`,
          )
        }
      />
      <ChecklistRow
        title="Recipient’s signature"
        subtitle={isSigned ? "Signed" : "Not signed"}
        isDone={isSigned}
        button={isSigned ? undefined : { label: "Sign" }}
        onPress={() => onOpenStep(idCheck ? "signature" : "id_check")}
      />
      <ListRow
        title="Photos as it leaves"
        subtitle={
          photoCount > 0 ? formatCount(photoCount, "photo") : "Optional"
        }
        leading={<IconTile icon="camera" shape="circle" />}
        trailing={
          <Button
            label={photoCount > 0 ? "Edit" : "Add"}
            accessibilityLabel={photoCount > 0 ? "Edit photos" : "Add photos"}
            variant="secondary"
            size="small"
            onPress={() => onOpenStep("photos")}
          />
        }
      />
    </ListCard>
  );
}
