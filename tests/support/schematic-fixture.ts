import { createUnnamedPlace } from "@/lib/domain/places";
import { getViewportBounds } from "@/lib/map-view/bounds";
import {
  completeLayoutTask,
  countLevels,
  layOutOverview,
  refineLevel,
} from "@/lib/network-graph/schematic-layout";

export const VIEWPORT_SIZE = { width: 356, height: 520 };
export const VIEWPORT_BOUNDS = getViewportBounds(VIEWPORT_SIZE);
export const LABEL_STYLE = {
  getText: ({ name }) => name ?? "Unnamed place",
  script: "latinCyrillic",
  fontScale: 1,
};

/** Options for two random networks of each size from 1 to 30, in one to three cities. */
export const RANDOM_NETWORKS = Array.from({ length: 60 }, (_, index) => ({
  seed: 100 + index,
  placeCount: 1 + (index % 30),
  cityCount: index < 30 ? 1 : 1 + (index % 3),
}));

export const createPlace = (name, fields = {}) => ({
  ...createUnnamedPlace({ lat: 0, lon: 0 }, 0),
  id: name,
  name,
  ...fields,
});

export const createSceneContext = (frame, camera = frame.fittedCamera) => ({
  frame,
  camera,
  viewportSize: VIEWPORT_SIZE,
  labelStyle: LABEL_STYLE,
});

export function layOutAllLevels(topology) {
  const levels = [layOutOverview(topology)];
  while (levels.length < countLevels(topology)) {
    levels.push(completeLayoutTask(refineLevel(topology, levels[0], levels.at(-1))));
  }
  return levels;
}

export function listPairs(items) {
  return items.flatMap((first, index) => items.slice(index + 1).map((second) => [first, second]));
}
