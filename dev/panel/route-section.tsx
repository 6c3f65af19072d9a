import { type ReactElement, useState } from "react";

import { PanelSection, type PanelSectionProps, SelectControl } from "@/dev/panel/controls";
import { ITINERARY_NAMES } from "@/dev/simulation/sample-itineraries";
import { parseTraceFixes } from "@/dev/simulation/trace-file";

const SPEEDS = [0, 1, 10, 60, 300, 1800];
const TRACE_OPTION = "trace file";

export function RouteSection({ session }: PanelSectionProps): ReactElement {
  const { state } = session.simulator;
  const [traceError, setTraceError] = useState<string | null>(null);
  const routeName = typeof state.route === "string" ? state.route : TRACE_OPTION;

  async function loadTrace(file: File): Promise<void> {
    try {
      state.route = parseTraceFixes(await file.text());
      setTraceError(null);
    } catch {
      setTraceError(`${file.name} is not JSON with a non-empty "fixes" array of { t, lat, lon }.`);
    }
  }

  return (
    <PanelSection title="Simulated route">
      <p>{traceError ?? "Tap Start line to play the route."}</p>
      <SelectControl
        label="Route"
        value={routeName}
        options={[...new Set([...ITINERARY_NAMES, routeName] as const)]}
        onChange={(route) => {
          if (route !== TRACE_OPTION) state.route = route;
        }}
      />
      <SelectControl
        label="Clock speed"
        value={state.speed}
        options={SPEEDS}
        onChange={(speed) => (state.speed = speed)}
      />
      <label>
        Trace file
        <input
          type="file"
          accept=".json"
          onChange={({ target }) => target.files?.[0] && void loadTrace(target.files[0])}
        />
      </label>
    </PanelSection>
  );
}
