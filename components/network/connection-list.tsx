import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ModeBadge } from "@/components/transit/mode-badge";
import { AppText } from "@/components/ui/app-text";
import { LabeledGroup } from "@/components/ui/labeled-group";
import { ListCard } from "@/components/ui/list-card";
import { joinSpokenDetails } from "@/lib/i18n/text";
import type { Connection } from "@/lib/network-graph/connections";
import { getPlaceLabel } from "@/lib/timeline/labels";

const MAX_ROW_COUNT = 4;

function ConnectionRow({ place, mode, tripCount }: Connection): ReactElement {
  const { t } = useTranslation();
  const name = getPlaceLabel(place, t);
  const usage = t("network.tripCount", { count: tripCount });
  return (
    <View
      accessible
      aria-label={joinSpokenDetails(name, t(`mode.${mode}`), usage)}
      className="flex-row items-center gap-3 px-4 py-2"
    >
      <ModeBadge mode={mode} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="label" className="max-w-full">
          {name}
        </AppText>
        <AppText color="textSecondary">{usage}</AppText>
      </View>
    </View>
  );
}

export function ConnectionList({
  connections,
}: {
  connections: Connection[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (connections.length === 0) return null;
  return (
    <LabeledGroup label={t("network.topConnections")}>
      <ListCard>
        {connections.slice(0, MAX_ROW_COUNT).map((connection) => (
          <ConnectionRow key={connection.place.id} {...connection} />
        ))}
      </ListCard>
    </LabeledGroup>
  );
}
