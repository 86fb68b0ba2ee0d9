import { useTransition, type ReactNode } from "react";

import { IncompleteDataBanner } from "@/components/dispatch/IncompleteDataBanner";
import { TextOutageBanner } from "@/components/dispatch/TextOutageBanner";
import {
  TwoColumnContent,
  type TwoColumnProps,
} from "@/components/layout/TwoColumnContent";
import { useTeamRefresh } from "@/hooks/team/useTeamRefresh";

export function BoardLayout({ header, ...columns }: TwoColumnProps): ReactNode {
  const refreshTeam = useTeamRefresh();
  const [refreshing, startRefreshing] = useTransition();
  return (
    <TwoColumnContent
      refresh={{ refreshing, onRefresh: () => startRefreshing(refreshTeam) }}
      header={
        <>
          <TextOutageBanner />
          <IncompleteDataBanner />
          {header}
        </>
      }
      {...columns}
    />
  );
}
