import { useMutation } from "@tanstack/react-query";
import partition from "lodash/partition";
import sortBy from "lodash/sortBy";
import { useState, type ReactNode } from "react";

import {
  IMPORT_STEP_TITLES,
  ImportFrame,
} from "@/components/imports/ImportFrame";
import { StatusCard } from "@/components/imports/StatusCard";
import { listStyles } from "@/components/runLists/listStyles";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { FlashList } from "@/components/ui/FlashList";
import { Column } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { StepHeading } from "@/components/ui/StepHeading";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useSession } from "@/context/SessionContext";
import { useToast } from "@/hooks/useToast";
import { getRequestFailure } from "@/lib/api/requestFailure";
import { formatNumber, joinDetails, summarizeNames } from "@/lib/format/text";
import type { MappingValues } from "@/lib/imports/columnMapping";
import {
  createPreview,
  type ImportPreview,
  type ImportStatus,
} from "@/lib/imports/importRequests";
import {
  getAnswer,
  listAnswers,
  type ChosenAnswers,
} from "@/lib/imports/statusAnswers";
import { describeImportFailure } from "@/lib/imports/uploadErrors";

interface StatusStepProps {
  importId: string;
  mapping: MappingValues;
  statuses: ImportStatus[];
  chosenAnswers: ChosenAnswers;
  onChangeAnswers(chosenAnswers: ChosenAnswers): void;
  onBack(): void;
  onPreview(preview: ImportPreview): void;
}

function StatusList({
  statuses,
  chosenAnswers,
  onChangeAnswers,
}: StatusStepProps): ReactNode {
  const [rememberedStatuses, newStatuses] = partition(
    statuses,
    ({ is_remembered }) => is_remembered,
  );
  const [isExpanded, setIsExpanded] = useState(newStatuses.length === 0);
  const clientNames = new Set(statuses.map(({ client_name }) => client_name));
  const hasOneClient = clientNames.size === 1;
  const hasOneHeader = new Set(statuses.map(({ header }) => header)).size === 1;

  function describeSource({
    client_name,
    header,
    label,
  }: ImportStatus): string {
    return joinDetails(
      !hasOneClient && client_name,
      !hasOneHeader && !label.includes(header) && `In the column ${header}`,
    );
  }

  return (
    <Column style={listStyles.container}>
      <FlashList
        data={[
          // The statuses without a suggestion block the next step, so they come first.
          ...sortBy(newStatuses, ({ suggestion }) => suggestion !== null),
          ...(isExpanded ? rememberedStatuses : []),
        ]}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <StatusCard
            status={item}
            caption={describeSource(item)}
            answer={getAnswer(item, chosenAnswers)}
            onChange={(answer) =>
              onChangeAnswers({ ...chosenAnswers, [item.id]: answer })
            }
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={listStyles.content}
        ListHeaderComponent={
          <Column gap={2} style={{ marginBottom: SPACING.gap }}>
            <StepHeading
              titles={IMPORT_STEP_TITLES}
              stepIndex={2}
              detail={hasOneClient ? statuses[0]?.client_name : undefined}
            />
            <Text variant="caption">
              Hookline remembers your answers for{" "}
              {hasOneClient ? "this" : "each"} client.
            </Text>
          </Column>
        }
        ListFooterComponent={
          !isExpanded && rememberedStatuses.length > 0 ? (
            <ListCard>
              <ListRow
                title={`${formatNumber(rememberedStatuses.length)} you answered before`}
                subtitle={summarizeNames(
                  rememberedStatuses.map(({ label }) => label),
                )}
                leading={<IconTile icon="checkmark-done" tone="success" />}
                onPress={() => setIsExpanded(true)}
              />
            </ListCard>
          ) : null
        }
      />
    </Column>
  );
}

export function StatusStep(props: StatusStepProps): ReactNode {
  const { importId, mapping, statuses, chosenAnswers, onBack, onPreview } =
    props;
  const { api } = useSession();
  const showToast = useToast();
  const answers = listAnswers(statuses, chosenAnswers);
  const unansweredCount = statuses.length - answers.length;
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      createPreview(api, importId, { ...mapping, status_answers: answers }),
    onError: (error) =>
      showToast({
        message: describeImportFailure(getRequestFailure(error)),
        tone: "danger",
      }),
  });

  return (
    <ImportFrame
      onBack={onBack}
      // A second preview could be replaced on the server by the pending one.
      isBackDisabled={isPending}
      footer={
        <Button
          label={
            unansweredCount > 0
              ? `${formatNumber(unansweredCount)} left to answer`
              : "Review changes"
          }
          variant={unansweredCount > 0 ? "secondary" : "primary"}
          fill
          disabled={unansweredCount > 0}
          isLoading={isPending}
          onPress={() => mutate(undefined, { onSuccess: onPreview })}
        />
      }
    >
      <StatusList
        {...props}
        onChangeAnswers={(changedAnswers) => {
          // The pending preview would not reflect the change.
          if (!isPending) props.onChangeAnswers(changedAnswers);
        }}
      />
    </ImportFrame>
  );
}
