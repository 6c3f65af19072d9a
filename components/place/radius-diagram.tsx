import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { DotGrid } from "@/components/transit/dot-grid";
import { PlaceMarker } from "@/components/transit/place-marker";
import { useAppearance } from "@/hooks/use-appearance";
import { useMeasuredSize } from "@/hooks/use-measured-size";
import { MAX_PLACE_RADIUS_M } from "@/lib/domain/places";
import type { Coordinate, Place } from "@/lib/domain/types";
import { computeOffset } from "@/lib/geo/distance";

const MAX_CIRCLE_RADIUS = 70;

/** The place's radius, with a dot for each visit. It repeats the slider's value, so screen readers skip it. */
export function RadiusDiagram({
  place,
  visitCenters,
}: {
  place: Place;
  visitCenters: readonly Coordinate[];
}): ReactElement {
  const { palette } = useAppearance();
  const [size, handleLayout] = useMeasuredSize();
  // The view zooms out as the radius grows, which keeps the smallest circle clear of the marker.
  const circleRadius = MAX_CIRCLE_RADIUS * Math.cbrt(place.radiusM / MAX_PLACE_RADIUS_M);
  const pixelsPerMeter = circleRadius / place.radiusM;
  return (
    <View aria-hidden onLayout={handleLayout} className="h-[156px]">
      {size && (
        <Svg {...size}>
          <DotGrid />
          <Circle
            cx="50%"
            cy="50%"
            r={circleRadius}
            fill={palette.brand}
            fillOpacity={0.14}
            stroke={palette.brand}
            strokeWidth={1.5}
            strokeDasharray={[4, 4]}
          />
          {visitCenters.map((center, index) => {
            const { eastM, northM } = computeOffset(place, center);
            return (
              <Circle
                key={index}
                cx={size.width / 2 + eastM * pixelsPerMeter}
                cy={size.height / 2 - northM * pixelsPerMeter}
                r={2.5}
                fill={palette.brand}
              />
            );
          })}
        </Svg>
      )}
      <View className="absolute inset-0 items-center justify-center">
        <PlaceMarker category={place.category} />
      </View>
    </View>
  );
}
