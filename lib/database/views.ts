/**
 * The only definitions of "effective mode", "suggested mode" and "visible".
 * The views are temporary, so they are not part of the file format and change without a migration.
 *
 * A correction is evidence for another trip only when both had the same guess: correcting a slow
 * drive says nothing about a walk between the same two places.
 */
export const CREATE_VIEWS_SQL = `
  CREATE TEMP VIEW IF NOT EXISTS resolvedTrips AS
  SELECT
    trip.*,
    coalesce(trip.modeUser, trip.modeGuess) AS mode,
    CASE WHEN trip.modeUser IS NULL THEN nullif(
      coalesce(
        (
          SELECT corrected.modeUser FROM trips AS corrected
          WHERE corrected.modeUser IS NOT NULL
            AND min(corrected.startPlaceId, corrected.endPlaceId) = min(trip.startPlaceId, trip.endPlaceId)
            AND max(corrected.startPlaceId, corrected.endPlaceId) = max(trip.startPlaceId, trip.endPlaceId)
            AND corrected.modeGuess = trip.modeGuess
          ORDER BY corrected.startAt DESC LIMIT 1
        ),
        trip.modeHint
      ),
      trip.modeGuess
    ) END AS suggestedMode,
    iif((SELECT hidden FROM stays WHERE id = trip.fromStayId), NULL, trip.startPlaceId) AS originPlaceId,
    iif((SELECT hidden FROM stays WHERE id = trip.toStayId), NULL, trip.endPlaceId) AS destinationPlaceId
  FROM trips AS trip;

  CREATE TEMP VIEW IF NOT EXISTS visibleTrips AS SELECT * FROM resolvedTrips WHERE NOT hidden;

  CREATE TEMP VIEW IF NOT EXISTS visibleStays AS SELECT * FROM stays WHERE NOT hidden;
`;
