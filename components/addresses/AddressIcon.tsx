import type { ReactNode } from "react";

import { IconTile } from "@/components/ui/IconTile";
import { isPoBox } from "@/lib/addresses/addresses";
import { ADDRESS_TYPE_ICONS } from "@/lib/addresses/labels";
import type { AssignmentAddress } from "@/lib/api/types";

export function AddressIcon({
  address,
}: {
  address: AssignmentAddress;
}): ReactNode {
  if (address.verification_status === "bad")
    return <IconTile icon="close-circle" />;
  if (isPoBox(address)) return <IconTile icon="mail" />;
  return <IconTile icon={ADDRESS_TYPE_ICONS[address.address_type]} />;
}
