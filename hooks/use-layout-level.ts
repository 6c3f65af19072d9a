import { useEffect, useState } from "react";

import { refineLevel } from "@/lib/network-graph/schematic-layout";
import type { LayoutLevel, Topology } from "@/lib/network-graph/types";

const TIME_SLICE_MS = 12;

/** Returns the level at `levelIndex`, or the finest one that is ready while time slices compute the rest. */
export function useLayoutLevel(
  topology: Topology,
  overview: LayoutLevel,
  levelIndex: number,
): LayoutLevel {
  const [storedLevels, setStoredLevels] = useState([overview]);
  if (storedLevels[0] !== overview) setStoredLevels([overview]);
  const levels = storedLevels[0] === overview ? storedLevels : [overview];
  const needsRefinement = levelIndex >= levels.length;

  useEffect(() => {
    if (!needsRefinement) return;
    const task = refineLevel(topology, storedLevels[0], storedLevels[storedLevels.length - 1]);
    let timer = setTimeout(runTimeSlice);

    function runTimeSlice(): void {
      const deadlineMs = performance.now() + TIME_SLICE_MS;
      let step = task.next();
      while (!step.done && performance.now() < deadlineMs) step = task.next();
      if (step.done) setStoredLevels([...storedLevels, step.value]);
      else timer = setTimeout(runTimeSlice);
    }

    return () => clearTimeout(timer);
  }, [topology, storedLevels, needsRefinement]);

  return levels[Math.min(levelIndex, levels.length - 1)];
}
