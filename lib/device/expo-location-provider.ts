import * as Location from "expo-location";
import { defineTask, isTaskRegisteredAsync } from "expo-task-manager";

import { PALETTES } from "@/constants/palettes";
import { convertPermissionResponse } from "@/lib/device/permission-status";
import type { RawFix } from "@/lib/domain/types";
import { createEventChannel } from "@/lib/events/event-channel";
import { MOVING_INTERVAL_MS, STATIONARY_INTERVAL_MS } from "@/lib/recording/sampling-policy";
import type {
  LocationPermission,
  LocationProvider,
  LocationRequest,
} from "@/lib/services/location-provider";

const RECORDING_TASK_NAME = "metromio-line-recording";

/** iOS reports an unknown speed as negative. An unknown accuracy becomes 0, which the fix filter rejects. */
function convertLocation({ timestamp, coords }: Location.LocationObject): RawFix {
  return {
    t: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy ?? 0,
    speedMps: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
    // Android reports an unknown altitude as exactly 0.
    altitudeM: coords.altitude || null,
  };
}

function convertLocationPermission(
  response: Location.LocationPermissionResponse,
): LocationPermission {
  const isApproximate =
    response.android?.accuracy === "coarse" || response.ios?.accuracy === "reduced";
  const status = convertPermissionResponse(response);
  return status === "granted" && isApproximate ? "approximate" : status;
}

function buildTaskOptions({
  samplingRate,
  serviceNotification,
}: LocationRequest): Location.LocationTaskOptions {
  return {
    accuracy: samplingRate === "paused" ? Location.Accuracy.Balanced : Location.Accuracy.High,
    timeInterval: samplingRate === "moving" ? MOVING_INTERVAL_MS : STATIONARY_INTERVAL_MS,
    // A distance filter silences a stationary phone, and iOS then suspends the app.
    distanceInterval: 0,
    // The native default is true, and an automatic pause lasts until the next launch.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: serviceNotification.title,
      notificationBody: serviceNotification.body,
      notificationColor: PALETTES.light.brand,
      killServiceOnDestroy: false,
    },
  };
}

/** Defines the location task, so it must run while the entry module loads. */
export function createExpoLocationProvider(): LocationProvider {
  const fixChannel = createEventChannel<RawFix[]>();
  defineTask<{ locations?: Location.LocationObject[] } | null>(RECORDING_TASK_NAME, ({ data }) =>
    // A delivery with an error has no locations, and still lets the recorder evaluate auto-stop.
    fixChannel.emit(data?.locations?.map(convertLocation) ?? []),
  );

  return {
    getPermission: async () =>
      convertLocationPermission(await Location.getForegroundPermissionsAsync()),
    requestPermission: async () =>
      convertLocationPermission(await Location.requestForegroundPermissionsAsync()),
    isServiceEnabled: () => Location.hasServicesEnabledAsync(),
    requestUpdates: (request) =>
      Location.startLocationUpdatesAsync(RECORDING_TASK_NAME, buildTaskOptions(request)),
    async stopUpdates() {
      if (await isTaskRegisteredAsync(RECORDING_TASK_NAME))
        await Location.stopLocationUpdatesAsync(RECORDING_TASK_NAME);
    },
    subscribeToFixes: fixChannel.subscribe,
  };
}
