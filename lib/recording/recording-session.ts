import type { EndReason, RawFix } from "@/lib/domain/types";
import {
  type AutoStop,
  type AutoStopInput,
  createAutoStopDetector,
} from "@/lib/recording/auto-stop";
import type { LineClock } from "@/lib/recording/line-clock";
import { createLineWriter, type LineWriter } from "@/lib/recording/line-writer";
import type { ActiveLineStatus } from "@/lib/recording/recorder-status";
import {
  advanceSampling,
  createSamplingState,
  getSignalQuality,
  isStationary,
} from "@/lib/recording/sampling-policy";
import type { SamplingRate } from "@/lib/services/location-provider";
import type { RecordingCommand } from "@/lib/services/notification-service";

export interface RecordingConditions extends Omit<AutoStopInput, "nowMs" | "fixes"> {
  hasLocationAccess: boolean;
}

/** The state machine of one line. It is synchronous; only `commitChanges` touches the database. */
export interface RecordingSession extends Pick<LineWriter, "commitChanges"> {
  /** Advances the line to the current time. Returns the auto-stop that ended it, if one did. */
  processFixes(fixes: readonly RawFix[], conditions: RecordingConditions): AutoStop | null;
  /** A command that does not apply to the current state does nothing. */
  applyCommand(command: RecordingCommand): void;
  /** Returns null once the line has ended. */
  getStatus(): ActiveLineStatus | null;
  /** Returns null once the line has ended. */
  getSamplingRate(): SamplingRate | null;
}

export function createRecordingSession(lineClock: LineClock): RecordingSession {
  const startedAt = lineClock.getNowMs();
  const lineWriter = createLineWriter(startedAt);
  const detectAutoStop = createAutoStopDetector(startedAt);
  let sampling = createSamplingState(startedAt);
  let processedUntilMs = startedAt;
  let hasLocationAccess = true;

  /** Silence counts as time at the last position, but not while the app cannot receive fixes. */
  function getObservedUntilMs(): number {
    if (hasLocationAccess) return processedUntilMs;
    return Math.max(
      sampling.lastFix?.t ?? 0,
      ...lineWriter.listSpans().map((span) => span.startMs),
    );
  }

  function recordFixes(fixes: readonly RawFix[], untilMs: number, arrivalMs: number | null): void {
    const sampledFixes: RawFix[] = [];
    for (const fix of fixes.filter(({ t }) => t <= untilMs)) {
      sampling = advanceSampling(sampling, fix);
      if (sampling.lastSampledFix === fix || fix.t === arrivalMs) sampledFixes.push(fix);
    }
    processedUntilMs = untilMs;
    lineWriter.addFixes(sampledFixes, getObservedUntilMs());
  }

  function endLine(endReason: EndReason): void {
    // Unobserved time before the end becomes a pause.
    lineWriter.pauseLine(getObservedUntilMs());
    lineWriter.endLine(processedUntilMs, endReason);
  }

  return {
    commitChanges: lineWriter.commitChanges,

    processFixes(deliveredFixes, conditions) {
      if (lineWriter.getLine().state === "ended") return null;
      hasLocationAccess = conditions.hasLocationAccess;
      const nowMs = lineClock.getNowMs();
      const fixes = deliveredFixes
        .map(lineClock.alignFix)
        // The first delivery can be a cached fix from before Start.
        .filter(({ t }) => t >= startedAt)
        .sort((first, second) => first.t - second.t);
      const autoStop = detectAutoStop({ ...conditions, nowMs, fixes });
      // The fix inside the home radius is stored even if no sample is due, so that the trip ends there.
      const arrivalMs = autoStop?.reason === "home" ? autoStop.timeMs : null;
      // A limit lowered mid-line lies in the past; what is already recorded stays in the line.
      recordFixes(fixes, Math.max(autoStop?.timeMs ?? nowMs, processedUntilMs), arrivalMs);
      if (autoStop) endLine(autoStop.reason);
      return autoStop;
    },

    applyCommand(command) {
      const { state } = lineWriter.getLine();
      if (command === "end" && state !== "ended") endLine("user");
      if (command === "pause" && state === "recording") lineWriter.pauseLine(getObservedUntilMs());
      if (command === "resume" && state === "paused") {
        lineWriter.resumeLine(processedUntilMs);
        sampling = createSamplingState(processedUntilMs);
      }
    },

    getStatus() {
      const { id, state, distanceM } = lineWriter.getLine();
      if (state === "ended") return null;
      const spans = lineWriter.listSpans();
      const openSpan = spans.find((span) => span.endMs === null);
      return {
        id,
        state,
        distanceM,
        signal: getSignalQuality(sampling, processedUntilMs),
        closedSpansMs: spans.reduce(
          (sum, { startMs, endMs }) => sum + (endMs ?? startMs) - startMs,
          0,
        ),
        openSpanStartMs: openSpan ? openSpan.startMs - lineClock.getOffsetMs() : null,
      };
    },

    getSamplingRate() {
      const { state } = lineWriter.getLine();
      if (state === "ended") return null;
      if (state === "paused") return "paused";
      return isStationary(sampling) ? "stationary" : "moving";
    },
  };
}
