import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { describeRule, RULE_PRESETS } from "@/lib/accounts/jurisdictionRules";
import type { Company } from "@/lib/api/types";
import { getStateName, STATE_OPTIONS } from "@/lib/location/states";
import { findJurisdictionRule } from "@/lib/rules/notices";

/** Each state is saved from its own screen, apart from the settings form. */
export function JurisdictionRuleList({
  company,
}: {
  company: Company;
}): ReactNode {
  const router = useRouter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openRule = (stateCode: string): void =>
    router.push(`/state-rules/${stateCode}`);
  const options = STATE_OPTIONS.filter(
    ({ value }) => !findJurisdictionRule(company, value),
  ).map((option) => ({
    ...option,
    description: RULE_PRESETS[option.value] && "Has a preset",
  }));
  return (
    <>
      <ListCard title="Rules by state">
        {company.jurisdiction_rules.map((rule) => (
          <ListRow
            key={rule.state_code}
            title={getStateName(rule.state_code)}
            subtitle={describeRule(rule)}
            leading={<IconTile icon="map" />}
            onPress={() => openRule(rule.state_code)}
          />
        ))}
        {options.length > 0 && (
          <ListRow
            title="Add a state"
            subtitle="Police deadline, notices and property"
            leading={<IconTile icon="add" />}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </ListCard>
      {isPickerOpen && (
        <OptionSheet
          title="Add a state"
          options={options}
          onSelect={openRule}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
