import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { CallOfficeButton } from "@/components/confirmations/CallOfficeButton";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { DetailRow } from "@/components/ui/DetailRow";
import { useGoBack } from "@/hooks/useGoBack";
import { describeAsset } from "@/lib/assignments/labels";

/** Lists what identifies an asset whose assignment has no VIN. */
export function MissingVinScreen({ assignment }: AssignmentProps): ReactNode {
  const goBack = useGoBack();
  return (
    <Screen
      title="VIN check"
      footer={
        <>
          <CallOfficeButton variant="secondary" fill />
          <Button label="Done" fill onPress={goBack} />
        </>
      }
    >
      <ScrollContent>
        <Banner
          tone="warning"
          title="This order has no VIN"
          message="Compare the details below instead. If in doubt, ask the office before you hook."
        />
        <ListCard>
          <DetailRow label="Asset" value={describeAsset(assignment)} />
          <DetailRow
            label="Serial number"
            value={assignment.serial_number}
            isIdentifier
          />
          <DetailRow label="Plate" value={assignment.plate} isIdentifier />
          <DetailRow label="Color" value={assignment.colour} />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
