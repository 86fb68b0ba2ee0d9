import { addDays } from "date-fns/addDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ChoiceGroup } from "@/components/form/ChoiceGroup";
import { DateTimeField } from "@/components/form/DateTimeField";
import { Field } from "@/components/form/Field";
import { TextField } from "@/components/form/TextField";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { LotHeading } from "@/components/lots/LotHeading";
import { ActiveHoldBanner } from "@/components/releases/ActiveHoldBanner";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Flex";
import { SPACING } from "@/constants/theme";
import { useAuthorizationForm } from "@/hooks/releases/useAuthorizationForm";
import { useServerTimeMs } from "@/hooks/useCurrentTime";
import type { ReleaseAuthorization } from "@/lib/api/types";
import { createOptions } from "@/lib/forms/options";
import { RECIPIENT_TYPE_LABELS } from "@/lib/releases/labels";
import { getCompanyDate } from "@/lib/rules/releaseState";

const RECIPIENT_OPTIONS = createOptions(RECIPIENT_TYPE_LABELS);
const PRESET_DAY_OFFSETS = [0, 3, 7];

export function AuthorizationForm({
  assignment,
  towId,
}: AssignmentProps & { towId: string }): ReactNode {
  const companyDate = getCompanyDate(useServerTimeMs());
  const { form, submitForm } = useAuthorizationForm(
    assignment,
    towId,
    companyDate,
  );
  const { control, formState, getValues, setValue } = form;
  const expiresOn = useWatch({ control, name: "expires_on" });
  const {
    field: { ref: typeRef, value: recipientType, onChange: setRecipientType },
    fieldState: typeState,
  } = useController({ control, name: "recipient_type" });

  /** Prefills the debtor's name, and never leaves it in place for a transporter. */
  function selectRecipientType(
    type: ReleaseAuthorization["recipient_type"] | null,
  ): void {
    setRecipientType(type);
    if (["", assignment.debtor_name].includes(getValues("recipient_name")))
      setValue(
        "recipient_name",
        type === "debtor" ? assignment.debtor_name : "",
        {
          shouldValidate: formState.isSubmitted,
        },
      );
  }

  return (
    <Screen
      title="Authorization"
      navigationButton="close"
      footer={
        <Button
          label="Save authorization"
          fill
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent>
        <ActiveHoldBanner assignment={assignment} />
        <LotHeading assignment={assignment} />
        <Field
          label="Release to"
          hint={`As ${assignment.client_name} has instructed.`}
          error={typeState.error?.message}
          focusRef={typeRef}
        >
          <ChoiceGroup
            label="Release to"
            options={RECIPIENT_OPTIONS}
            value={recipientType}
            onChange={selectRecipientType}
          />
        </Field>
        <TextField
          control={control}
          name="recipient_name"
          label={recipientType === "transporter" ? "Transport company" : "Name"}
          icon="person"
          wrapsText
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="reference"
          label="Client’s reference"
          hint="Their release number, or who approved it."
          autoCorrect={false}
          returnKeyType="done"
        />
        <DateTimeField
          control={control}
          name="expires_on"
          label="Good through"
          mode="date"
          nullText="Choose a day"
          hint="It expires at midnight after that day, in your company’s time zone."
        />
        <Row gap={SPACING.small} wrap>
          {PRESET_DAY_OFFSETS.map((dayOffset) => {
            const date = formatISO(addDays(parseISO(companyDate), dayOffset), {
              representation: "date",
            });
            return (
              <Chip
                key={dayOffset}
                role="radio"
                label={dayOffset === 0 ? "Today only" : `${dayOffset} days`}
                isSelected={date === expiresOn}
                onPress={() =>
                  setValue("expires_on", date, {
                    shouldDirty: true,
                    shouldValidate: true,
                  })
                }
              />
            );
          })}
        </Row>
      </ScrollContent>
    </Screen>
  );
}
