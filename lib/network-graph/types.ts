import type { Mode, Place } from "@/lib/domain/types";
import type { Bounds, Point } from "@/lib/geo/route-geometry";

export interface GraphNode {
  place: Place;
  visitCount: number;
  /** Visible trips that start or end at the place. */
  tripCount: number;
}

/** `hubIndex` is the more visited end, so it is less than `spokeIndex`. */
export interface GraphEdge {
  hubIndex: number;
  spokeIndex: number;
  tripCount: number;
  /** The most used mode. */
  mode: Mode;
}

/** The only input of the layout. It has no names, so renaming a place moves nothing. */
export interface Topology {
  /** Meters east (x) and south (y) of the first node, by node index. */
  offsets: Point[];
  /** By descending `tripCount`. */
  edges: GraphEdge[];
}

export interface NetworkGraph {
  /** The most visited first. */
  nodes: GraphNode[];
  topology: Topology;
}

/** One of three parallel positions on a grid link. 1 is to the right of the direction of travel. */
export type Lane = -1 | 0 | 1;

/** A straight part of a route. */
export interface Run {
  /** Index into `DIRECTION_VECTORS`. */
  direction: number;
  linkCount: number;
  lane: Lane;
}

/** The grid path of an edge, from its spoke toward its hub. */
export interface EdgeRoute {
  edge: GraphEdge;
  runs: Run[];
  /**
   * `trunk`: it joins an earlier route of the same mode, which continues to the hub.
   * `arrow`: the hub is too distant, so the route only points at it.
   */
  ending: "hub" | "trunk" | "arrow";
}

/** The schematic at one level of detail. Each level contains the previous one. */
export interface LayoutLevel {
  /** Grid cells per cell of the first level. */
  resolution: number;
  /** Encloses the nodes and the routes. */
  bounds: Bounds;
  /** Grid points of the most visited nodes, by node index. */
  positions: Point[];
  routes: EdgeRoute[];
}
