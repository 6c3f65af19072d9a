import type { TFunction } from "i18next";
import { type ComponentProps, type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg from "react-native-svg";

import { getMapArea, MapCanvas } from "@/components/map-view/map-canvas";
import { NodeLayer } from "@/components/map-view/node-layer";
import { StrokeLayer } from "@/components/map-view/stroke-layer";
import { ModeLegend } from "@/components/network/mode-legend";
import { CanvasOverlay } from "@/components/transit/canvas-overlay";
import { DotGrid } from "@/components/transit/dot-grid";
import { Chip } from "@/components/ui/chip";
import { useLabelStyle } from "@/hooks/use-label-style";
import { useLayoutLevel } from "@/hooks/use-layout-level";
import { useMapCamera } from "@/hooks/use-map-camera";
import type { Point, Size } from "@/lib/geo/route-geometry";
import { projectPoint } from "@/lib/map-view/camera";
import { countLevels, layOutOverview } from "@/lib/network-graph/schematic-layout";
import {
  buildSchematicScene,
  frameSchematic,
  getLevelIndex,
  getPanBounds,
} from "@/lib/network-graph/schematic-scene";
import type { LayoutLevel, NetworkGraph } from "@/lib/network-graph/types";

export interface NetworkMapProps {
  graph: NetworkGraph;
  size: Size;
  onSelectPlace: (placeId: string) => void;
}

function getOverviewHint(
  { nodes, topology }: NetworkGraph,
  { positions, routes }: LayoutLevel,
  t: TFunction,
): ComponentProps<typeof Chip> | null {
  if (positions.length < nodes.length || routes.length < topology.edges.length) {
    return { icon: "magnify-plus-outline", label: t("network.zoomHint") };
  }
  return routes.length === 0
    ? { icon: "transit-connection-variant", label: t("network.connectionHint") }
    : null;
}

/** Gives the only station of a new network some weight on the empty map. */
function Halo(overlayProps: { canvasSize: Size; center: Point }): ReactElement {
  return (
    <CanvasOverlay {...overlayProps}>
      <View className="absolute h-56 w-56 rounded-full bg-brandBackground opacity-40" />
      <View className="h-32 w-32 rounded-full bg-brandBackground" />
    </CanvasOverlay>
  );
}

export function SchematicMap({ graph, size, onSelectPlace }: NetworkMapProps): ReactElement {
  const { t } = useTranslation();
  const labelStyle = useLabelStyle();
  const { topology } = graph;
  const overview = useMemo(() => layOutOverview(topology), [topology]);
  const levelCount = countLevels(topology);
  const hint = getOverviewHint(graph, overview, t);
  const hasHint = hint !== null;
  const frame = useMemo(
    () => frameSchematic(overview, levelCount, getMapArea(size, hasHint)),
    [overview, levelCount, size, hasHint],
  );
  const mapCamera = useMapCamera(frame);
  const camera = mapCamera.renderedCamera;
  const level = useLayoutLevel(topology, overview, Math.min(getLevelIndex(camera), levelCount - 1));
  const scene = useMemo(
    () => buildSchematicScene(graph, level, { camera, frame, viewportSize: size, labelStyle }),
    [graph, level, camera, frame, size, labelStyle],
  );

  return (
    <>
      <View aria-hidden className="absolute inset-0">
        <Svg {...size}>
          <DotGrid />
        </Svg>
      </View>
      <MapCanvas
        label={t("network.schematicDescription")}
        size={size}
        frame={{ ...frame, panBounds: getPanBounds(level) }}
        mapCamera={mapCamera}
        scene={scene}
        onSelectPlace={onSelectPlace}
        notice={level === overview && hint && <Chip {...hint} />}
        footer={<ModeLegend routes={level.routes} />}
      >
        {graph.nodes.length === 1 && (
          <Halo canvasSize={size} center={projectPoint(camera, overview.positions[0])} />
        )}
        <StrokeLayer strokes={scene.strokes} size={size} />
        <NodeLayer scene={scene} size={size} />
      </MapCanvas>
    </>
  );
}
