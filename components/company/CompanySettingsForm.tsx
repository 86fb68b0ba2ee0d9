import { useEffect, useEffectEvent, useState, type ReactNode } from "react";

import { CompanyDetailsSection } from "@/components/company/CompanyDetailsSection";
import { JurisdictionRuleList } from "@/components/company/JurisdictionRuleList";
import { StorageLotsSection } from "@/components/company/StorageLotsSection";
import { FormSection } from "@/components/form/FormSection";
import {
  SAVE_FAILURE_PROPS,
  SubmitFooter,
} from "@/components/form/SubmitFooter";
import { TextField } from "@/components/form/TextField";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Banner } from "@/components/ui/Banner";
import { useSession } from "@/context/SessionContext";
import { useLeavePrompt } from "@/hooks/useDiscardPrompt";
import { useIsOffline, useOfflineWording } from "@/hooks/useOfflineState";
import { useRequestForm } from "@/hooks/useRequestForm";
import { useToast } from "@/hooks/useToast";
import {
  buildCompanyChanges,
  COMPANY_FIELD_ERRORS,
  companySettingsSchema,
  createCompanyFormValues,
  updateCompany,
} from "@/lib/accounts/companySettings";
import type { Company } from "@/lib/api/types";

export function CompanySettingsForm({
  company,
}: {
  company: Company;
}): ReactNode {
  const session = useSession();
  const showToast = useToast();
  const { requirement } = useOfflineWording();
  const isOffline = useIsOffline();
  const [initialCompany, setInitialCompany] = useState(company);
  const { form, submission } = useRequestForm({
    schema: companySettingsSchema,
    defaultValues: createCompanyFormValues(initialCompany),
    serverFieldErrors: COMPANY_FIELD_ERRORS,
    sendRequest: (settings) =>
      updateCompany(session.api, buildCompanyChanges(settings, initialCompany)),
    onSuccess: showSavedCompany,
  });
  useLeavePrompt(form.formState.isDirty, submission.leavePrompt);

  function resetForm(savedCompany: Company): void {
    setInitialCompany(savedCompany);
    form.reset(createCompanyFormValues(savedCompany));
  }

  const showPulledCompany = useEffectEvent((pulledCompany: Company) => {
    if (!form.formState.isDirty) resetForm(pulledCompany);
  });
  useEffect(
    () =>
      session.store.subscribe((state, previousState) => {
        if (state.company && state.company !== previousState.company)
          showPulledCompany(state.company);
      }),
    [session],
  );

  function showSavedCompany(savedCompany: Company): void {
    resetForm(savedCompany);
    showToast({ message: "Company settings saved" });
    void session.syncNow();
  }

  return (
    <Screen
      title="Company settings"
      navigationButton="menu"
      footer={
        <SubmitFooter
          label="Save"
          {...SAVE_FAILURE_PROPS}
          submission={submission}
          disabled={!form.formState.isDirty}
        />
      }
    >
      {/* The response resets the form, which would drop edits made while saving. */}
      <ScrollContent
        style={{ pointerEvents: submission.isPending ? "none" : "auto" }}
      >
        {isOffline && (
          <Banner
            tone="warning"
            icon="cloud-offline"
            title={`You’re offline. Saving these needs ${requirement}.`}
          />
        )}
        <CompanyDetailsSection
          control={form.control}
          savedTimeZone={initialCompany.time_zone}
        />
        <FormSection title="Police and notices">
          <TextField
            control={form.control}
            name="police_deadline_minutes"
            label="Police call, in minutes"
            hint="For states without rules. Counts down from the hook or recovery."
            icon="alarm"
            inputMode="numeric"
          />
          <JurisdictionRuleList company={company} />
        </FormSection>
        <StorageLotsSection />
        <FormSection title="Documents" caption="Optional">
          <TextField
            control={form.control}
            name="report_footer_text"
            label="Footer text"
            hint="Printed on recovery reports and property inventories."
            multiline
          />
          <TextField
            control={form.control}
            name="surrender_form_text"
            label="Voluntary surrender terms"
            hint="Added to the form that the debtor signs. Hookline supplies no legal wording, so ask your attorney."
            multiline
          />
        </FormSection>
      </ScrollContent>
    </Screen>
  );
}
