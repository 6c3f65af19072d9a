import * as Location from "expo-location";
import { defineTask, isTaskRegisteredAsync } from "expo-task-manager";

import { createExpoLocationProvider } from "@/lib/device/expo-location-provider";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));
jest.mock("expo-location", () => ({
  Accuracy: jest.requireActual("expo-location").Accuracy,
  requestForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

async function captureTaskOptions(samplingRate) {
  await createExpoLocationProvider().requestUpdates({
    samplingRate,
    serviceNotification: { title: "Title", body: "Body" },
  });
  return Location.startLocationUpdatesAsync.mock.lastCall[1];
}

test.each([
  { samplingRate: "moving", timeInterval: 5000, accuracy: Location.Accuracy.High },
  { samplingRate: "stationary", timeInterval: 60_000, accuracy: Location.Accuracy.High },
  { samplingRate: "paused", timeInterval: 60_000, accuracy: Location.Accuracy.Balanced },
])(
  "requests a fix every $timeInterval ms while $samplingRate",
  async ({ samplingRate, ...expectedOptions }) => {
    expect(await captureTaskOptions(samplingRate)).toMatchObject(expectedOptions);
  },
);

test("keeps the updates alive and visible with the screen off", async () => {
  expect(await captureTaskOptions("moving")).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: "Title",
      notificationBody: "Body",
      killServiceOnDestroy: false,
    },
  });
});

test("delivers the task's locations as fixes, with a negative speed as unknown", async () => {
  const listener = jest.fn();
  createExpoLocationProvider().subscribeToFixes(listener);
  const runTask = defineTask.mock.lastCall[1];

  await runTask({
    data: {
      locations: [
        {
          timestamp: 1000.4,
          coords: { latitude: 1, longitude: 2, accuracy: 5, speed: -1, altitude: 9 },
        },
      ],
    },
  });

  expect(listener).toHaveBeenCalledWith([
    { t: 1000, lat: 1, lon: 2, accuracyM: 5, speedMps: null, altitudeM: 9 },
  ]);
});

test.each([
  { isRegistered: true, expectedCallCount: 1 },
  { isRegistered: false, expectedCallCount: 0 },
])(
  "stopping makes $expectedCallCount native calls when isRegistered is $isRegistered",
  async ({ isRegistered, expectedCallCount }) => {
    isTaskRegisteredAsync.mockResolvedValue(isRegistered);

    await createExpoLocationProvider().stopUpdates();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCallCount);
  },
);

test.each([
  { expected: "granted", response: { status: "granted", android: { accuracy: "fine" } } },
  { expected: "approximate", response: { status: "granted", android: { accuracy: "coarse" } } },
  { expected: "approximate", response: { status: "granted", ios: { accuracy: "reduced" } } },
  { expected: "undetermined", response: { status: "undetermined", canAskAgain: true } },
  { expected: "denied", response: { status: "denied", canAskAgain: true } },
  { expected: "blocked", response: { status: "denied", canAskAgain: false } },
])("reads the permission response $response as $expected", async ({ response, expected }) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await createExpoLocationProvider().requestPermission()).toBe(expected);
});
