import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { RemovalNotice } from "@/components/assignments/RemovalNotice";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import type { AssignmentFormProps } from "@/hooks/assignments/useAssignmentForm";
import { useCurrentUser } from "@/hooks/useOfflineState";
import { rebaseFormValues } from "@/lib/assignments/formValues";
import { canEditAssignment, isRemoved } from "@/lib/rules/statusRules";

/** Warns that saving the edit would be rejected or would conflict. */
export function ConcurrentChangeNotice({
  form,
  assignment,
  isOutdated,
}: AssignmentFormProps & AssignmentProps & { isOutdated: boolean }): ReactNode {
  const user = useCurrentUser();

  function rebaseForm(): void {
    form.reset(rebaseFormValues(form.getValues(), assignment), {
      keepDefaultValues: true,
    });
  }

  if (isRemoved(assignment)) {
    return (
      <View style={styles.notice}>
        <RemovalNotice assignment={assignment} />
      </View>
    );
  }
  if (!canEditAssignment(user, assignment)) {
    return (
      <View style={styles.notice}>
        <Banner
          tone="neutral"
          icon="archive"
          title="This assignment is closed, so it can’t be edited"
        />
      </View>
    );
  }
  if (!isOutdated) return null;
  return (
    <>
      <View style={styles.notice}>
        <Banner
          tone="warning"
          title="Changed since you started. Merge first, or your edits become a note."
        />
      </View>
      <Button label="Merge changes" fill onPress={rebaseForm} />
    </>
  );
}

const styles = StyleSheet.create({ notice: { width: "100%" } });
