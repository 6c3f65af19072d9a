import type { ReactElement } from "react";

import { TripStreetMap } from "@/components/street-map/trip-street-map";
import { RouteDrawing } from "@/components/trip/route-drawing";
import { Card } from "@/components/ui/card";
import { useIsStreetMapOn } from "@/hooks/use-street-map-switch";
import { revealsHiddenItem } from "@/lib/map-tiles/street-routes";
import type { TripDetail } from "@/lib/timeline/trip-detail";

export function TripRouteCard({ detail }: { detail: TripDetail }): ReactElement {
  const isStreetMapOn = useIsStreetMapOn();
  return (
    <Card className={isStreetMapOn ? "h-[260px] p-0" : "h-[200px] p-0"}>
      {isStreetMapOn && !revealsHiddenItem(detail.trip) ? (
        <TripStreetMap detail={detail} />
      ) : (
        <RouteDrawing detail={detail} />
      )}
    </Card>
  );
}
