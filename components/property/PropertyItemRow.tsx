import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { PhotoThumbnail } from "@/components/photos/PhotoThumbnail";
import { CATEGORY_ICONS } from "@/components/property/propertyAppearance";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import type { PropertyItem } from "@/lib/api/types";
import { joinDetails } from "@/lib/format/text";
import { describeItemDetails } from "@/lib/lots/entryLabels";
import { describeItem } from "@/lib/lots/labels";
import { getPropertyPhotos } from "@/lib/rules/property";

interface PropertyItemRowProps extends AssignmentProps {
  item: PropertyItem;
  detail: string | false;
}

export function PropertyItemRow({
  assignment,
  item,
  detail,
}: PropertyItemRowProps): ReactNode {
  return (
    <ListRow
      title={describeItem(item)}
      subtitle={joinDetails(describeItemDetails(item), detail)}
      leading={<IconTile icon={CATEGORY_ICONS[item.category]} />}
      trailing={
        <PhotoThumbnail
          assignment={assignment}
          photos={getPropertyPhotos(assignment)}
          photoId={item.photo_id}
        />
      }
    />
  );
}
