import { useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Field } from "@/components/form/Field";
import { OptionPicker } from "@/components/form/OptionPicker";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useAdapters } from "@/context/AdaptersContext";
import { useSaveOperations } from "@/hooks/useSave";
import { describeRule } from "@/lib/accounts/jurisdictionRules";
import { findTowLocality } from "@/lib/addresses/towLocality";
import type { Company } from "@/lib/api/types";
import type { Repossession } from "@/lib/assignments/towState";
import {
  findStateLocality,
  getStateName,
  STATE_OPTIONS,
} from "@/lib/location/states";
import { getTowId } from "@/lib/rules/custody";
import { findJurisdictionRule, findTowJurisdiction } from "@/lib/rules/notices";

interface TowStateProps extends AssignmentProps {
  repossession: Repossession;
  company: Company;
}

function TowStateSheet({
  assignment,
  repossession,
  company,
  onClose,
}: TowStateProps & { onClose(): void }): ReactNode {
  const { generateId } = useAdapters();
  const saveOperations = useSaveOperations();
  const currentLocality = findTowLocality(assignment, repossession);
  const [stateCode, setStateCode] = useState(currentLocality?.state_code ?? "");
  const locality = findStateLocality(stateCode, currentLocality?.time_zone);
  const rule = findJurisdictionRule(company, stateCode);

  async function saveState(): Promise<void> {
    if (!locality) return;
    const payload = {
      ...locality,
      assignment_id: assignment.id,
      tow_id: getTowId(repossession),
    };
    const isSaved = await saveOperations(
      [
        {
          table: "tow_jurisdictions",
          op: "create",
          record_id: generateId(),
          payload,
        },
      ],
      "State saved",
    );
    if (isSaved) onClose();
  }

  return (
    <Sheet
      title="State of this tow"
      subtitle="Deadlines are counted again from the hook, under your current rules for the state."
      onClose={onClose}
      footer={
        <Button
          label="Apply this state’s rules"
          fill
          disabled={!locality}
          onPress={saveState}
        />
      }
    >
      <Field
        label="Taken in"
        hint={
          rule
            ? describeRule(rule)
            : "Without rules for the state, no notices will be due."
        }
      >
        <OptionPicker
          label="Taken in"
          icon="map"
          placeholder="Choose a state"
          options={STATE_OPTIONS}
          value={stateCode}
          onChange={setStateCode}
        />
      </Field>
    </Sheet>
  );
}

/** Shows the tow's state, and lets a manager correct it or apply a newer rule. */
export function TowStateRow(props: TowStateProps): ReactNode {
  const { assignment, repossession, company } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const stateCode = findTowLocality(assignment, repossession)?.state_code;

  function describeAppliedRule(): string {
    const rule = findJurisdictionRule(company, stateCode);
    const jurisdiction = findTowJurisdiction(assignment, repossession);
    if (!stateCode) return "Choose it to see what is due";
    if (!rule) return "You have no rules for this state";
    return jurisdiction &&
      Date.parse(jurisdiction.received_at) >= Date.parse(rule.confirmed_at)
      ? describeRule(rule)
      : "Your rules are newer than this tow. Tap to apply them.";
  }

  return (
    <>
      <ListRow
        title={
          stateCode ? `Taken in ${getStateName(stateCode)}` : "State not known"
        }
        subtitle={describeAppliedRule()}
        leading={
          <IconTile icon="map" tone={stateCode ? "neutral" : "warning"} />
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TowStateSheet {...props} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
