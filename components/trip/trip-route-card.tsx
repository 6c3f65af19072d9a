import type { ReactElement } from "react";

import { RouteDrawing } from "@/components/trip/route-drawing";
import { Card } from "@/components/ui/card";
import type { TripDetail } from "@/lib/timeline/trip-detail";

export function TripRouteCard({ detail }: { detail: TripDetail }): ReactElement {
  return (
    <Card className="h-[200px] p-0">
      <RouteDrawing detail={detail} />
    </Card>
  );
}
