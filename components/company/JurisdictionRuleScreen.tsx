import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";

import { JurisdictionRuleFields } from "@/components/company/JurisdictionRuleFields";
import {
  SAVE_FAILURE_PROPS,
  SubmitFooter,
} from "@/components/form/SubmitFooter";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { useSession } from "@/context/SessionContext";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useLeavePrompt } from "@/hooks/useDiscardPrompt";
import { useGoBack } from "@/hooks/useGoBack";
import { useOfflineState } from "@/hooks/useOfflineState";
import { useRequestForm } from "@/hooks/useRequestForm";
import { useToast } from "@/hooks/useToast";
import { useWriteRequest } from "@/hooks/useWriteRequest";
import {
  createRuleFormValues,
  deleteJurisdictionRule,
  jurisdictionRuleSchema,
  RULE_PRESETS,
  saveJurisdictionRule,
} from "@/lib/accounts/jurisdictionRules";
import type { Company } from "@/lib/api/types";
import { pickChangedValues } from "@/lib/forms/changedValues";
import { getStateName, STATE_OPTIONS } from "@/lib/location/states";
import { findJurisdictionRule } from "@/lib/rules/notices";

export function JurisdictionRuleScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const company = useOfflineState((state) => state.company);
  if (!company || !STATE_OPTIONS.some(({ value }) => value === code))
    return (
      <NotFoundScreen
        title="Rules"
        message="Choose a state in Company settings."
      />
    );
  return <RuleForm company={company} stateCode={code} />;
}

function RemoveButton({
  stateCode,
  onRemove,
}: {
  stateCode: string;
  onRemove(): void;
}): ReactNode {
  const session = useSession();
  const requestConfirmation = useConfirmation();
  const { runRequest, isPending } = useWriteRequest(() => session.syncNow());

  async function removeRule(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove the ${getStateName(stateCode)} rules?`,
      message:
        "New tows there will get no notices. Notices that are already due stay, and print without your wording.",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    runRequest({
      sendRequest: (api) =>
        deleteJurisdictionRule(api, stateCode).then(onRemove),
      successMessage: "Rules removed",
      errorTitle: "Not removed",
      unknownOutcomeMessage:
        "The server didn’t confirm it. Remove them again to be sure.",
    });
  }

  return (
    <Button
      label="Remove these rules"
      icon="trash"
      variant="secondary"
      isLoading={isPending}
      onPress={removeRule}
    />
  );
}

function RuleForm({
  company,
  stateCode,
}: {
  company: Company;
  stateCode: string;
}): ReactNode {
  const session = useSession();
  const goBack = useGoBack();
  const showToast = useToast();
  const [defaultValues] = useState(() =>
    createRuleFormValues(company, stateCode),
  );
  const isConfirmed = findJurisdictionRule(company, stateCode) !== undefined;
  const preset = RULE_PRESETS[stateCode];
  const title = `${getStateName(stateCode)} rules`;
  const { form, submission } = useRequestForm({
    schema: jurisdictionRuleSchema,
    defaultValues,
    sendRequest: (values) =>
      saveJurisdictionRule(
        session.api,
        stateCode,
        isConfirmed
          ? pickChangedValues(
              values,
              jurisdictionRuleSchema.parse(defaultValues),
            )
          : values,
      ),
    onSuccess: () => {
      showToast({ message: `${title} saved` });
      void session.syncNow();
      leaveScreen();
    },
  });
  const allowLeaving = useLeavePrompt(
    form.formState.isDirty,
    submission.leavePrompt,
  );

  function leaveScreen(): void {
    allowLeaving();
    goBack();
  }

  return (
    <Screen
      title={title}
      navigationButton="close"
      footer={
        <SubmitFooter
          label={isConfirmed ? "Save" : "Confirm these rules"}
          {...SAVE_FAILURE_PROPS}
          submission={submission}
          disabled={isConfirmed && !form.formState.isDirty}
        />
      }
    >
      <ScrollContent>
        <Banner
          tone="info"
          title={
            preset && !isConfirmed
              ? "Check this preset before you confirm it"
              : "Deadlines apply to tows from now on"
          }
          message="Laws change, so check these against the current code or with your attorney."
        />
        {preset && (
          <ListCard title="Sources of the preset">
            {preset.citations.map(({ source, summary }) => (
              <ListRow key={source} title={source} subtitle={summary} />
            ))}
          </ListCard>
        )}
        <JurisdictionRuleFields control={form.control} />
        {isConfirmed && (
          <RemoveButton stateCode={stateCode} onRemove={leaveScreen} />
        )}
      </ScrollContent>
    </Screen>
  );
}
