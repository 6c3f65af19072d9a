import type { StrokeKind } from "@/constants/stroke-styles";
import type { TimelineItem, TimelineRow } from "@/lib/timeline/types";

/** Returns the stroke that runs through the whole row, or null for a row with a marker. */
function getOwnStroke(item: TimelineItem): StrokeKind | null {
  if (item.kind === "trip") return item.trip.hidden ? "gap" : item.trip.mode;
  if (item.kind === "stay") return item.stay.hidden ? "gap" : null;
  return item.kind === "pause" ? "gap" : null;
}

function getStrokeTowards(
  item: TimelineItem,
  neighbor: TimelineItem | undefined,
): StrokeKind | null {
  return getOwnStroke(item) ?? (neighbor ? (getOwnStroke(neighbor) ?? "gap") : null);
}

function getItemId(item: TimelineItem): string | number {
  switch (item.kind) {
    case "stay":
      return item.stay.id;
    case "trip":
      return item.trip.id;
    case "pause":
      return item.pause.startAt;
    case "endpoint":
      return `${item.boundary}-${item.timeMs}`;
    case "continuation":
      return item.dayOffset;
    case "livePosition":
      return "";
  }
}

/** Joins the items of one line with an unbroken stroke. */
export function layOutRows(lineId: string, items: readonly TimelineItem[]): TimelineRow[] {
  return items.map((item, index) => ({
    ...item,
    key: `${lineId}/${item.kind}/${getItemId(item)}`,
    strokeAbove: getStrokeTowards(item, items[index - 1]),
    strokeBelow: getStrokeTowards(item, items[index + 1]),
    isFirstInLine: index === 0,
    isLastInLine: index === items.length - 1,
  }));
}
