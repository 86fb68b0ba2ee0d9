import type { ComponentProps, ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { useLayout } from "@/hooks/useLayout";

interface ActionBannerProps extends Omit<
  ComponentProps<typeof Banner>,
  "trailing" | "children"
> {
  action?: ButtonProps;
}

/** A banner with one button, beside the text or, on narrow screens, below it. */
export function ActionBanner({
  action,
  ...bannerProps
}: ActionBannerProps): ReactNode {
  const { hasLargeText, hasCompactWidth } = useLayout();
  const button = action && <Button size="small" {...action} />;
  return hasLargeText || hasCompactWidth ? (
    <Banner {...bannerProps}>{button}</Banner>
  ) : (
    <Banner {...bannerProps} trailing={button} />
  );
}
