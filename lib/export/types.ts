import type { Coordinate, Place, RawFix, ResolvedTrip, Stay } from "@/lib/domain/types";

export interface ItemExtent {
  lineId: string;
  startMs: number;
  endMs: number;
  /** The inclusive bounds of the item's fixes. They exclude a fix shared with a hidden neighbor. */
  firstFixMs: number;
  lastFixMs: number;
  /** True after a pause or a hidden item. */
  followsGap: boolean;
}

/** A coordinate is null where a trip meets a hidden stay. */
interface ItemEndpoints {
  startCoordinate: Coordinate | null;
  endCoordinate: Coordinate | null;
}

export interface ExportStay extends ItemExtent, ItemEndpoints {
  kind: "stay";
  stay: Stay;
  place: Place | undefined;
}

export interface ExportTrip extends ItemExtent, ItemEndpoints {
  kind: "trip";
  trip: ResolvedTrip;
  origin: Place | undefined;
  destination: Place | undefined;
}

export type ExportItem = ExportStay | ExportTrip;

/** The visible history of one range, in time order. */
export interface ExportSource {
  readStays(): AsyncIterable<ExportStay>;
  /** Advances the export's progress. */
  readItems(): AsyncIterable<ExportItem>;
  loadPoints(item: ExportItem): Promise<RawFix[]>;
}

export interface ExportSerializer {
  mimeType: string;
  /** Yields the file in pieces that are each quick to build. */
  generateText(source: ExportSource): AsyncIterable<string>;
}
