import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RadiusDiagram } from "@/components/place/radius-diagram";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Slider } from "@/components/ui/slider";
import { useFormatter } from "@/hooks/use-formatter";
import { MAX_PLACE_RADIUS_M, MIN_PLACE_RADIUS_M } from "@/lib/domain/places";
import type { Coordinate, Place } from "@/lib/domain/types";

const RADIUS_STEP_M = 10;

interface RadiusCardProps {
  place: Place;
  visitCenters: readonly Coordinate[];
  onChange: (radiusM: number) => void;
}

export function RadiusCard({ place, visitCenters, onChange }: RadiusCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity, getShortLength } = useFormatter();
  const formatRadius = (radiusM: number): string => formatQuantity(getShortLength(radiusM));
  return (
    <Card className="p-0">
      <RadiusDiagram place={place} visitCenters={visitCenters} />
      <View className="border-t border-outline px-4 py-3">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <AppText variant="label">{t("place.radius")}</AppText>
          <AppText variant="label" weight="bold">
            {formatRadius(place.radiusM)}
          </AppText>
        </View>
        <Slider
          label={t("place.radius")}
          min={MIN_PLACE_RADIUS_M}
          max={MAX_PLACE_RADIUS_M}
          step={RADIUS_STEP_M}
          value={place.radiusM}
          valueText={formatRadius(place.radiusM)}
          onChange={onChange}
        />
        <View className="-mt-2 flex-row justify-between">
          {[MIN_PLACE_RADIUS_M, MAX_PLACE_RADIUS_M].map((limitM) => (
            <AppText key={limitM} variant="secondary" color="textSecondary">
              {formatRadius(limitM)}
            </AppText>
          ))}
        </View>
      </View>
    </Card>
  );
}
