import { useState, type PropsWithChildren, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { RemovalNotice } from "@/components/assignments/RemovalNotice";
import { PHONE_INPUT_PROPS } from "@/components/form/contactInputProps";
import { DateTimeField } from "@/components/form/DateTimeField";
import { SuggestionField } from "@/components/form/SuggestionField";
import { TextField } from "@/components/form/TextField";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { AgenciesCard } from "@/components/police/AgenciesCard";
import { PoliceCountdownBanner } from "@/components/police/PoliceCountdownBanner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useAdapters } from "@/context/AdaptersContext";
import { useSession } from "@/context/SessionContext";
import { useFormScreen } from "@/hooks/useFormScreen";
import { findCurrentTowId } from "@/lib/rules/custody";
import {
  buildPoliceNotification,
  createPoliceNotificationSchema,
  getEarliestRepossessionMs,
  getPoliceDraftKey,
  listRecentAgencies,
} from "@/lib/towing/policeNotification";

/** The police notification form screen. `children` render above the fields. */
export function PoliceNotificationForm({
  assignment,
  children,
}: PropsWithChildren<AssignmentProps>): ReactNode {
  const session = useSession();
  const { generateId } = useAdapters();
  const [recentAgencies] = useState(() =>
    listRecentAgencies(session.store.getState().assignments.values()),
  );
  const {
    form: { control, setValue },
    submitForm,
  } = useFormScreen({
    draftKey: getPoliceDraftKey(assignment.id),
    schema: createPoliceNotificationSchema(
      getEarliestRepossessionMs(assignment, session.store.getState()),
    ),
    getDefaultValues: () => ({
      id: generateId(),
      agency: "",
      agency_phone: "",
      officer: "",
      reference: "",
      notified_at: null,
    }),
    saveValues: (values) =>
      session.enqueueOperations([
        buildPoliceNotification(
          assignment.id,
          findCurrentTowId(assignment, session.store.getState().user.id),
          values,
        ),
      ]),
    successMessage: "Police notification saved",
  });

  return (
    <Screen
      title="Police notification"
      navigationButton="close"
      footer={<Button label="Save notification" fill onPress={submitForm} />}
    >
      <ScrollContent>
        <RemovalNotice assignment={assignment} />
        <PoliceCountdownBanner assignment={assignment} />
        <AgenciesCard
          assignment={assignment}
          onCall={(name) => setValue("agency", name, { shouldDirty: true })}
        />
        {children}
        <Card>
          <Text variant="title" role="heading">
            Record the call
          </Text>
          <SuggestionField
            control={control}
            name="agency"
            suggestions={recentAgencies}
            label="Agency"
            placeholder="Police department or sheriff"
            icon="shield"
            autoCapitalize="words"
          />
          <TextField
            control={control}
            name="agency_phone"
            label="Number you called"
            hint="Optional. Gives your team a Call button next time."
            {...PHONE_INPUT_PROPS}
            autoComplete="off"
          />
          <TextField
            control={control}
            name="officer"
            label="Officer or badge"
            placeholder="Who took the call"
            icon="person"
            autoCapitalize="words"
            autoCorrect={false}
          />
          <TextField
            control={control}
            name="reference"
            label="Reference"
            placeholder="Incident or log number"
            icon="document-text"
            isIdentifier
            returnKeyType="done"
          />
          <DateTimeField
            control={control}
            name="notified_at"
            label="Notified at"
            mode="datetime"
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
