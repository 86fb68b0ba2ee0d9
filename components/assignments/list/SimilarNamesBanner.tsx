import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { quoteText } from "@/lib/format/text";

export function SimilarNamesBanner({ search }: { search: string }): ReactNode {
  return (
    <Banner
      tone="warning"
      icon="help-circle"
      title="Similar names"
      message={`These don’t match ${quoteText(search)} exactly. Check the plate and VIN.`}
    />
  );
}
