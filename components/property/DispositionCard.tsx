import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { PhotoThumbnail } from "@/components/photos/PhotoThumbnail";
import { OUTCOME_APPEARANCE } from "@/components/property/propertyAppearance";
import { PropertyItemRow } from "@/components/property/PropertyItemRow";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useOfflineState } from "@/hooks/useOfflineState";
import { getUserName } from "@/lib/accounts/users";
import type { PropertyDisposition } from "@/lib/api/types";
import { formatDateTime } from "@/lib/format/dates";
import { formatCount, joinDetails, quoteText } from "@/lib/format/text";
import { PROPERTY_OUTCOME_LABELS } from "@/lib/lots/labels";
import { findDisposition } from "@/lib/rules/property";

export function DispositionCard({
  assignment,
  disposition,
}: AssignmentProps & { disposition: PropertyDisposition }): ReactNode {
  const users = useOfflineState((state) => state.users);
  const { outcome, item_ids, photo_id, created_by, at, note } = disposition;
  const { recipient_name, receipt_number } = disposition;
  const items = assignment.property_items.filter(({ id }) =>
    item_ids.includes(id),
  );
  return (
    <ListCard title={PROPERTY_OUTCOME_LABELS[outcome]}>
      <ListRow
        title={
          recipient_name
            ? `To ${recipient_name}`
            : formatCount(items.length, "item")
        }
        subtitle={joinDetails(
          receipt_number && `Receipt ${receipt_number}`,
          getUserName(users, created_by),
          formatDateTime(at),
          note && quoteText(note),
        )}
        leading={
          <IconTile
            icon={OUTCOME_APPEARANCE[outcome].icon}
            tone={outcome === "returned" ? "success" : "info"}
          />
        }
        trailing={
          <PhotoThumbnail
            assignment={assignment}
            photos={assignment.photos.filter(({ id }) => id === photo_id)}
            photoId={photo_id}
          />
        }
      />
      {items.map((item) => (
        <PropertyItemRow
          key={item.id}
          assignment={assignment}
          item={{ ...item, bin: "" }}
          detail={
            findDisposition(assignment, item.id) !== disposition &&
            "Also on an earlier record above"
          }
        />
      ))}
    </ListCard>
  );
}
