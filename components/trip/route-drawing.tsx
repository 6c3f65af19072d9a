import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg from "react-native-svg";

import { CanvasOverlay } from "@/components/transit/canvas-overlay";
import { DotGrid } from "@/components/transit/dot-grid";
import { PlaceMarker } from "@/components/transit/place-marker";
import { StrokePath } from "@/components/transit/stroke-path";
import { AppText } from "@/components/ui/app-text";
import { useFormatter } from "@/hooks/use-formatter";
import { useMeasuredSize } from "@/hooks/use-measured-size";
import { useAppSelector } from "@/hooks/use-runtime";
import { buildPolylinePath, fitRoute, type Size } from "@/lib/geo/route-geometry";
import { chooseScaleLength } from "@/lib/geo/scale-length";
import { joinSpokenDetails } from "@/lib/i18n/text";
import { getTripTitle } from "@/lib/timeline/labels";
import type { TripDetail } from "@/lib/timeline/trip-detail";

const ROUTE_PADDING = 42;
const ROUTE_WIDTH_SCALE = 0.75;
const MAX_SCALE_BAR_WIDTH = 90;

function ScaleBar({ metersPerPixel }: { metersPerPixel: number }): ReactElement {
  const { t } = useTranslation();
  const { formatDecimal, formatQuantity } = useFormatter();
  const units = useAppSelector((state) => state.settings.units);
  const { value, unit, lengthM } = chooseScaleLength(MAX_SCALE_BAR_WIDTH * metersPerPixel, units);
  return (
    <View className="absolute inset-x-4 bottom-1.5 flex-row items-center justify-end gap-1.5">
      <AppText variant="caption" weight="regular" color="textSecondary" maxFontSizeMultiplier={1.2}>
        {formatQuantity({ value: formatDecimal(value), unit: t(`units.${unit}`) })}
      </AppText>
      <View
        className="h-[5px] border-x border-b border-textSecondary"
        style={{ width: lengthM / metersPerPixel }}
      />
    </View>
  );
}

function RouteCanvas({ detail, size }: { detail: TripDetail; size: Size }): ReactElement {
  const { trip, origin, destination, route } = detail;
  const { points, metersPerPixel } = fitRoute(route, size, ROUTE_PADDING);
  return (
    <>
      <Svg {...size}>
        <DotGrid />
        <StrokePath
          kind={trip.mode}
          path={buildPolylinePath(points)}
          widthScale={ROUTE_WIDTH_SCALE}
        />
      </Svg>
      <CanvasOverlay canvasSize={size} center={points[0]}>
        <PlaceMarker category={origin?.category ?? "other"} />
      </CanvasOverlay>
      <CanvasOverlay canvasSize={size} center={points[points.length - 1]}>
        <PlaceMarker category={destination?.category ?? "other"} />
      </CanvasOverlay>
      <ScaleBar metersPerPixel={metersPerPixel} />
    </>
  );
}

/** The trip as a plain polyline, north up. It fills its parent. */
export function RouteDrawing({ detail }: { detail: TripDetail }): ReactElement {
  const { t } = useTranslation();
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View
      accessible
      role="img"
      aria-label={joinSpokenDetails(t("trip.route"), getTripTitle(detail, t))}
      onLayout={handleLayout}
      className="flex-1"
    >
      {size && <RouteCanvas detail={detail} size={size} />}
    </View>
  );
}
