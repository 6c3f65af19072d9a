import { dequal } from "dequal";
import pLimit from "p-limit";

import type { Database } from "@/lib/database/database";
import { listLinesInRange } from "@/lib/database/line-repository";
import { listPlacesByCategory } from "@/lib/database/place-repository";
import type { RawFix } from "@/lib/domain/types";
import { logError } from "@/lib/logging/log-error";
import type { AutoStop, AutoStopRules } from "@/lib/recording/auto-stop";
import { closeInterruptedLine } from "@/lib/recording/interrupted-line";
import { createLineClock } from "@/lib/recording/line-clock";
import type { RecorderStatus } from "@/lib/recording/recorder-status";
import {
  type RecordingConditions,
  createRecordingSession,
  type RecordingSession,
} from "@/lib/recording/recording-session";
import type { DeviceServices } from "@/lib/services/device-services";
import type { LocationRequest, SamplingRate } from "@/lib/services/location-provider";
import type { NotificationAction, RecordingCommand } from "@/lib/services/notification-service";
import type { HistoryChange } from "@/lib/store/history-api";
import { HOUR_MS } from "@/lib/time/durations";

interface RecorderDependencies {
  database: Database;
  services: Pick<DeviceServices, "batteryMonitor" | "clock" | "locationProvider" | "uptimeClock">;
  getAutoStopRules(): AutoStopRules;
  hasLocationAccess(): boolean;
  getServiceNotification(): LocationRequest["serviceNotification"];
  onStatusChange(status: RecorderStatus): void;
  onHistoryChange(change: HistoryChange): void;
  onAutoStop(autoStop: AutoStop): Promise<void>;
}

export type StartResult = "started" | "locationError" | "storageError";

/** Every method passes through one serial queue, and repeating a command does nothing. */
export interface Recorder {
  startLine(): Promise<StartResult>;
  pauseLine(): Promise<void>;
  resumeLine(): Promise<void>;
  endLine(): Promise<void>;
  /** Ignores an action of any line but the active one. */
  applyNotificationAction(action: NotificationAction): Promise<void>;
  /** Records `fixes` and advances the line to the current time. With no line, it closes one that a kill left open. */
  processFixes(fixes: readonly RawFix[]): Promise<void>;
  /** Repeats the location request, which the system drops when access is lost. */
  renewLocationRequest(): Promise<void>;
}

export function createRecorder(dependencies: RecorderDependencies): Recorder {
  const { database } = dependencies;
  const { batteryMonitor, clock, locationProvider, uptimeClock } = dependencies.services;
  const enqueue = pLimit(1);
  /** Only `startLine` sets this, so a task that the system restores finds no session and stores nothing. */
  let session: RecordingSession | null = null;
  let needsRecovery = true;
  let requestedRate: SamplingRate | null = null;
  let status: RecorderStatus = { activeLine: null, hasStorageError: false };

  function publishStatus(hasStorageError: boolean): void {
    const nextStatus = { activeLine: session?.getStatus() ?? null, hasStorageError };
    if (dequal(nextStatus, status)) return;
    status = nextStatus;
    dependencies.onStatusChange(status);
  }

  /** Null stops the updates. Returns false if the system refused, which leaves the current request in place. */
  async function requestSamplingRate(samplingRate: SamplingRate | null): Promise<boolean> {
    try {
      if (samplingRate === null) await locationProvider.stopUpdates();
      else
        await locationProvider.requestUpdates({
          samplingRate,
          serviceNotification: dependencies.getServiceNotification(),
        });
      requestedRate = samplingRate;
      return true;
    } catch (error) {
      logError(error);
      return false;
    }
  }

  /** Returns false if `write` failed. The next batch or tick repeats it. */
  async function attemptWrite(
    write: (database: Database) => Promise<HistoryChange | null>,
  ): Promise<boolean> {
    try {
      const change = await write(database);
      if (change) dependencies.onHistoryChange(change);
      return true;
    } catch (error) {
      if (!status.hasStorageError) logError(error);
      return false;
    }
  }

  /** A full disk can make this fail, and must not keep the app from opening. */
  async function recoverInterruptedLine(): Promise<void> {
    needsRecovery = !(await attemptWrite(() =>
      closeInterruptedLine(database).then(() => "structure"),
    ));
    publishStatus(needsRecovery);
  }

  async function readRecordingConditions(): Promise<RecordingConditions> {
    const rules = dependencies.getAutoStopRules();
    return {
      rules,
      hasLocationAccess: dependencies.hasLocationAccess(),
      homePlaces: rules.stopAtHome ? await listPlacesByCategory(database, "home") : [],
      batteryPercent:
        rules.autoStopBattery === null ? null : await batteryMonitor.getLevelPercent(),
    };
  }

  async function advanceSession(
    fixes: readonly RawFix[],
    command?: RecordingCommand,
  ): Promise<void> {
    if (session === null) {
      if (fixes.length > 0) await requestSamplingRate(null);
      if (needsRecovery) await recoverInterruptedLine();
      return;
    }
    const autoStop = session.processFixes(fixes, await readRecordingConditions());
    if (command) session.applyCommand(command);
    const isCommitted = await attemptWrite(session.commitChanges);
    const samplingRate = session.getSamplingRate();
    if (isCommitted && samplingRate === null) session = null;
    publishStatus(!isCommitted);
    if (autoStop) await dependencies.onAutoStop(autoStop).catch(logError);
    // Last, because the system may suspend the process as soon as the updates stop.
    if (samplingRate !== requestedRate) await requestSamplingRate(samplingRate);
  }

  async function startSession(): Promise<StartResult> {
    await advanceSession([]);
    if (session) return session.getStatus() ? "started" : "storageError";

    // After the clock was set back, the current time can lie inside or before recorded lines.
    const nowMs = clock.getNowMs();
    const nextDay = { startMs: nowMs, endMs: nowMs + 24 * HOUR_MS };
    const overlappingLines = await listLinesInRange(database, nextDay);
    const newSession = createRecordingSession(
      createLineClock(clock, uptimeClock, overlappingLines.at(-1)?.endedAt ?? nowMs),
    );
    if (!(await requestSamplingRate("moving"))) return "locationError";
    if (!(await attemptWrite(newSession.commitChanges))) {
      await requestSamplingRate(null);
      return "storageError";
    }
    session = newSession;
    await advanceSession([]);
    return "started";
  }

  return {
    startLine: () => enqueue(startSession),
    pauseLine: () => enqueue(() => advanceSession([], "pause")),
    resumeLine: () => enqueue(() => advanceSession([], "resume")),
    endLine: () => enqueue(() => advanceSession([], "end")),
    processFixes: (fixes) => enqueue(() => advanceSession(fixes)),
    applyNotificationAction: ({ command, lineId }) =>
      enqueue(async () => {
        if (lineId === status.activeLine?.id) await advanceSession([], command);
      }),
    renewLocationRequest: () =>
      enqueue(async () => {
        const samplingRate = session?.getSamplingRate();
        if (samplingRate) await requestSamplingRate(samplingRate);
      }),
  };
}
