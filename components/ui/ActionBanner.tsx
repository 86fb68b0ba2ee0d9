import type { ComponentProps, ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { useLayout } from "@/hooks/useLayout";

const MIN_INLINE_WIDTH = 360;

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
  const { hasLargeText, contentWidth } = useLayout();
  const button = action && <Button size="small" {...action} />;
  return hasLargeText || contentWidth < MIN_INLINE_WIDTH ? (
    <Banner {...bannerProps}>{button}</Banner>
  ) : (
    <Banner {...bannerProps} trailing={button} />
  );
}
