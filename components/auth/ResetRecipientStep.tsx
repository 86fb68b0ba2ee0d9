import { useState, type ReactNode } from "react";

import { FormIntroduction } from "@/components/auth/FormIntroduction";
import { ChoiceGroup, type ChoiceOption } from "@/components/form/ChoiceGroup";
import {
  EMAIL_INPUT_PROPS,
  PHONE_INPUT_PROPS,
} from "@/components/form/contactInputProps";
import { Field } from "@/components/form/Field";
import { FormSection } from "@/components/form/FormSection";
import { SubmitFooter } from "@/components/form/SubmitFooter";
import { TextField } from "@/components/form/TextField";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Button } from "@/components/ui/Button";
import { useSessionManager } from "@/context/SessionContext";
import { useRequestForm } from "@/hooks/useRequestForm";
import {
  createResetAddressSchema,
  INVALID_ADDRESS_MESSAGES,
  requestResetCode,
  type ResetRecipient,
} from "@/lib/accounts/passwords";

const CHANNEL_OPTIONS: ChoiceOption<ResetRecipient["channel"]>[] = [
  { value: "email", label: "E-mail", icon: "mail" },
  { value: "mobile", label: "Mobile", icon: "chatbubble" },
];

const ADDRESS_FIELD_PROPS = {
  email: {
    ...EMAIL_INPUT_PROPS,
    label: "E-mail address",
    autoComplete: "email",
  },
  mobile: { ...PHONE_INPUT_PROPS, label: "Mobile number", autoComplete: "tel" },
} as const;

interface ResetRecipientStepProps {
  initialRecipient: ResetRecipient;
  onCodeRequested(recipient: ResetRecipient): void;
  onSkipRequest(recipient: ResetRecipient): void;
}

export function ResetRecipientStep({
  initialRecipient,
  onCodeRequested,
  onSkipRequest,
}: ResetRecipientStepProps): ReactNode {
  const { publicApi } = useSessionManager();
  const [channel, setChannel] = useState(initialRecipient.channel);
  const { form, submission } = useRequestForm({
    schema: createResetAddressSchema(channel),
    defaultValues: { address: initialRecipient.address },
    serverFieldErrors: [
      {
        code: "validation_failed",
        field: "address",
        message: INVALID_ADDRESS_MESSAGES[channel],
      },
    ],
    sendRequest: ({ address }) =>
      requestResetCode(publicApi, { channel, address }),
    onSuccess: (_result, { address }) => onCodeRequested({ channel, address }),
  });

  function selectChannel(newChannel: ResetRecipient["channel"]): void {
    setChannel(newChannel);
    form.clearErrors();
  }

  return (
    <Screen
      title="Reset Password"
      footer={
        <SubmitFooter
          label="Send code"
          errorTitle="Code not sent"
          unknownOutcomeText={{
            title: "A code may be on its way",
            message:
              "If one arrives, tap “I already have a code”. Otherwise try again.",
          }}
          submission={submission}
        />
      }
    >
      <ScrollContent>
        <FormIntroduction
          icon="key"
          title="Get a reset code"
          message="We’ll send 6 digits to the e-mail address or mobile number on your account."
        />
        <FormSection>
          <Field label="Send it to my">
            <ChoiceGroup
              label="Send it to my"
              options={CHANNEL_OPTIONS}
              value={channel}
              onChange={selectChannel}
            />
          </Field>
          <TextField
            control={form.control}
            name="address"
            returnKeyType="send"
            onSubmitEditing={submission.submitForm}
            {...ADDRESS_FIELD_PROPS[channel]}
          />
        </FormSection>
        <Button
          label="I already have a code"
          variant="plain"
          size="small"
          onPress={form.handleSubmit(({ address }) =>
            onSkipRequest({ channel, address }),
          )}
        />
      </ScrollContent>
    </Screen>
  );
}
