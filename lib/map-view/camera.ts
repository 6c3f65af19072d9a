/** Gestures call the worklets of this module on the UI thread. */
import type { Bounds, Point } from "@/lib/geo/route-geometry";
import { getBoundsCenter } from "@/lib/map-view/bounds";

/** Maps world to viewport coordinates: `viewport = world * scale + offset`. */
export type Camera = Record<"scale" | "offsetX" | "offsetY", number>;

/** The initial view of a map, and the limits of its camera. */
export interface MapFrame {
  /** The part of the viewport that no control covers. */
  area: Bounds;
  fittedCamera: Camera;
  /** The world points that can be moved to the middle of `area`. */
  panBounds: Bounds;
  minScale: number;
  maxScale: number;
}

export function clampNumber(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(max, Math.max(min, value));
}

export function projectPoint({ scale, offsetX, offsetY }: Camera, { x, y }: Point): Point {
  "worklet";
  return { x: x * scale + offsetX, y: y * scale + offsetY };
}

export function projectBounds(camera: Camera, { minX, minY, maxX, maxY }: Bounds): Bounds {
  "worklet";
  const min = projectPoint(camera, { x: minX, y: minY });
  const max = projectPoint(camera, { x: maxX, y: maxY });
  return { minX: min.x, minY: min.y, maxX: max.x, maxY: max.y };
}

/** Returns the mapping from the viewport of `from` to the viewport of `to`. */
export function computeRelativeCamera(from: Camera, to: Camera): Camera {
  "worklet";
  const scale = to.scale / from.scale;
  return {
    scale,
    offsetX: to.offsetX - from.offsetX * scale,
    offsetY: to.offsetY - from.offsetY * scale,
  };
}

/** Centers `worldBounds` in `area`, as large as fits but at no more than `maxScale`. */
export function fitCamera(worldBounds: Bounds, area: Bounds, maxScale: number): Camera {
  const scale = Math.min(
    Math.max(1, area.maxX - area.minX) / (worldBounds.maxX - worldBounds.minX),
    Math.max(1, area.maxY - area.minY) / (worldBounds.maxY - worldBounds.minY),
    maxScale,
  );
  const worldCenter = getBoundsCenter(worldBounds);
  const areaCenter = getBoundsCenter(area);
  return {
    scale,
    offsetX: areaCenter.x - worldCenter.x * scale,
    offsetY: areaCenter.y - worldCenter.y * scale,
  };
}

/** Moves the map by `delta`, within the limits of `frame`. */
export function panCamera(camera: Camera, delta: Point, frame: MapFrame): Camera {
  "worklet";
  const { minX, minY, maxX, maxY } = projectBounds(camera, frame.panBounds);
  const { x, y } = getBoundsCenter(frame.area);
  return {
    scale: camera.scale,
    offsetX: camera.offsetX + clampNumber(delta.x, x - maxX, x - minX),
    offsetY: camera.offsetY + clampNumber(delta.y, y - maxY, y - minY),
  };
}

/** Scales the map by `factor` around the viewport point `focus`, within the limits of `frame`. */
export function zoomCamera(camera: Camera, factor: number, focus: Point, frame: MapFrame): Camera {
  "worklet";
  const scale = clampNumber(camera.scale * factor, frame.minScale, frame.maxScale);
  const ratio = scale / camera.scale;
  const zoomedCamera = {
    scale,
    offsetX: focus.x + (camera.offsetX - focus.x) * ratio,
    offsetY: focus.y + (camera.offsetY - focus.y) * ratio,
  };
  return panCamera(zoomedCamera, { x: 0, y: 0 }, frame);
}
