import { AddressIcon } from "@/components/addresses/AddressIcon";
import type { SheetOption } from "@/components/ui/OptionSheet";
import { listAddressAttempts } from "@/lib/addresses/addresses";
import { describeAddress } from "@/lib/addresses/labels";
import { shortenAddress } from "@/lib/addresses/locationLabels";
import type { Assignment, AssignmentAddress } from "@/lib/api/types";

export function createAddressOptions(
  assignment: Assignment,
  addresses: AssignmentAddress[],
): SheetOption<string>[] {
  return addresses.map((address) => ({
    value: address.id,
    label: shortenAddress(address.address_text),
    description: describeAddress(
      address,
      listAddressAttempts(assignment, address),
    ),
    leading: <AddressIcon address={address} />,
  }));
}
