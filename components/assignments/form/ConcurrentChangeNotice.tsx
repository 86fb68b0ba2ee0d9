import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ActionBanner } from "@/components/ui/ActionBanner";
import { Banner } from "@/components/ui/Banner";
import type { AssignmentFormProps } from "@/hooks/assignments/useAssignmentForm";
import { useCurrentUser } from "@/hooks/useOfflineState";
import { rebaseFormValues } from "@/lib/assignmentForm/formValues";
import { canEditAssignment } from "@/lib/assignments/statusRules";

/** Tells the user before Save that the edit would be refused, or would conflict. */
export function ConcurrentChangeNotice({
  form,
  assignment,
}: AssignmentFormProps & AssignmentProps): ReactNode {
  const user = useCurrentUser();
  const baseline = useWatch({ control: form.control, name: "baseline" });

  function rebaseForm(): void {
    form.reset(rebaseFormValues(form.getValues(), assignment), {
      keepDefaultValues: true,
    });
  }

  if (!canEditAssignment(user, assignment)) {
    return (
      <Banner
        tone="neutral"
        icon="archive"
        title="This assignment is closed, so it can’t be edited"
      />
    );
  }
  if (
    !baseline ||
    baseline.version === assignment.version ||
    assignment.updated_by === user.id
  )
    return null;
  return (
    <ActionBanner
      tone="warning"
      title="Changed by someone else"
      message="Refresh, or your edits are only saved as a note. You keep what you typed."
      action={{ label: "Refresh", variant: "surface", onPress: rebaseForm }}
    />
  );
}
