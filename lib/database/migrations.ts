import type { SqlDatabase } from "@/lib/services/sql-database";

/**
 * Migration N is `MIGRATIONS[N - 1]`, and `PRAGMA user_version` holds the last applied N.
 * A released migration never changes; append a new one. Column names equal the domain fields.
 */
const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE lines (
    id TEXT PRIMARY KEY,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    state TEXT NOT NULL CHECK (state IN ('recording', 'paused', 'ended')),
    endReason TEXT,
    distanceM REAL NOT NULL
  );
  CREATE INDEX linesByStart ON lines (startedAt);
  CREATE UNIQUE INDEX singleActiveLine ON lines ((state <> 'ended')) WHERE state <> 'ended';

  CREATE TABLE pauses (
    lineId TEXT NOT NULL REFERENCES lines ON DELETE CASCADE,
    startAt INTEGER NOT NULL,
    endAt INTEGER
  );
  CREATE INDEX pausesByLine ON pauses (lineId);
  CREATE INDEX pausesByStart ON pauses (startAt);

  CREATE TABLE fixes (
    lineId TEXT NOT NULL REFERENCES lines ON DELETE CASCADE,
    t INTEGER NOT NULL,
    id INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    accuracyM REAL,
    speedMps REAL,
    altitudeM REAL,
    PRIMARY KEY (lineId, t, id)
  ) WITHOUT ROWID;

  CREATE TABLE places (
    id TEXT PRIMARY KEY,
    name TEXT,
    category TEXT NOT NULL CHECK (category IN ('home', 'work', 'other')),
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    radiusM INTEGER NOT NULL CHECK (radiusM BETWEEN 50 AND 300),
    createdAt INTEGER NOT NULL
  );
  CREATE INDEX placesByLatitude ON places (lat);
  CREATE INDEX placesByCategory ON places (category);

  CREATE TABLE stays (
    id TEXT PRIMARY KEY,
    lineId TEXT NOT NULL REFERENCES lines ON DELETE CASCADE,
    placeId TEXT NOT NULL REFERENCES places,
    arrivedAt INTEGER NOT NULL,
    leftAt INTEGER,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    note TEXT,
    hidden INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX staysByArrival ON stays (arrivedAt);
  CREATE INDEX staysByLine ON stays (lineId);
  CREATE INDEX staysByPlace ON stays (placeId, arrivedAt);

  CREATE TABLE trips (
    id TEXT PRIMARY KEY,
    lineId TEXT NOT NULL REFERENCES lines ON DELETE CASCADE,
    fromStayId TEXT REFERENCES stays ON DELETE SET NULL,
    toStayId TEXT REFERENCES stays ON DELETE SET NULL,
    startPlaceId TEXT REFERENCES places ON DELETE SET NULL,
    endPlaceId TEXT REFERENCES places ON DELETE SET NULL,
    startAt INTEGER NOT NULL,
    endAt INTEGER NOT NULL,
    startLat REAL NOT NULL,
    startLon REAL NOT NULL,
    endLat REAL NOT NULL,
    endLon REAL NOT NULL,
    distanceM REAL NOT NULL,
    movingS INTEGER NOT NULL,
    maxSpeedMps REAL NOT NULL,
    modeGuess TEXT NOT NULL,
    modeHint TEXT,
    modeUser TEXT,
    note TEXT,
    hidden INTEGER NOT NULL DEFAULT 0,
    purpose TEXT CHECK (purpose IN ('business', 'personal'))
  );
  CREATE INDEX tripsByStart ON trips (startAt);
  CREATE INDEX tripsByLine ON trips (lineId);
  CREATE INDEX tripsByFromStay ON trips (fromStayId, startLat);
  CREATE INDEX tripsByToStay ON trips (toStayId, endLat);
  CREATE INDEX tripsByStartPlace ON trips (startPlaceId);
  CREATE INDEX tripsByEndPlace ON trips (endPlaceId);
  CREATE INDEX correctedTripsByPlacePair
    ON trips (min(startPlaceId, endPlaceId), max(startPlaceId, endPlaceId), modeGuess, startAt)
    WHERE modeUser IS NOT NULL;

  CREATE TABLE importBatches (
    id TEXT PRIMARY KEY,
    source TEXT NOT NULL CHECK (source IN ('gpx', 'timeline')),
    importedAt INTEGER NOT NULL,
    added INTEGER NOT NULL,
    skipped INTEGER NOT NULL
  );
  `,
  `
  CREATE INDEX hiddenStaysByPlace ON stays (placeId) WHERE hidden;

  -- Covers the report totals, which then read no table row.
  DROP INDEX tripsByStart;
  CREATE INDEX tripsByStart ON trips (
    startAt, hidden, modeUser, modeGuess, modeHint, purpose, distanceM, movingS, startPlaceId, endPlaceId
  );

  DROP INDEX correctedTripsByPlacePair;
  CREATE INDEX correctedTripsByPlacePair
    ON trips (min(startPlaceId, endPlaceId), max(startPlaceId, endPlaceId), modeGuess, startAt, modeUser)
    WHERE modeUser IS NOT NULL;

  CREATE TABLE settingsJournal (id INTEGER PRIMARY KEY CHECK (id = 1), json TEXT NOT NULL);
  `,
];

/** Applies the pending migrations. The caller supplies the transaction. */
export async function applyMigrations(transaction: SqlDatabase): Promise<void> {
  const [{ user_version: version }] = await transaction.queryRows<{ user_version: number }>(
    "PRAGMA user_version",
  );
  if (version > MIGRATIONS.length) {
    throw new Error(
      `Database user_version ${version} is newer than the supported ${MIGRATIONS.length}`,
    );
  }
  for (let index = version; index < MIGRATIONS.length; index += 1) {
    await transaction.executeScript(`${MIGRATIONS[index]} PRAGMA user_version = ${index + 1};`);
  }
}
