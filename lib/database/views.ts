/** Few places have a hidden stay, so testing this first spares most trips the other lookups. */
export const HIDDEN_STAY_PLACE_IDS = "(SELECT placeId FROM stays WHERE hidden)";

/**
 * A trip's end is concealed when its stay is hidden. Across a pause or a line end it has no stay,
 * and the nearest stay decides, if that is at the same place with no trip in between. Home and Work
 * are exempt from this second rule, because line ends are often their only visits.
 */
const IS_ORIGIN_CONCEALED = `trip.startPlaceId IN ${HIDDEN_STAY_PLACE_IDS} AND coalesce(
  (SELECT hidden FROM stays WHERE id = trip.fromStayId),
  (
    SELECT CASE WHEN stay.hidden AND placeId = trip.startPlaceId THEN
      (SELECT category FROM places WHERE id = placeId) = 'other'
      AND NOT EXISTS (SELECT 1 FROM trips WHERE startAt >= arrivedAt AND startAt < trip.startAt)
    END FROM stays AS stay WHERE arrivedAt <= trip.startAt ORDER BY arrivedAt DESC LIMIT 1
  )
)`;

/** The counterpart of `IS_ORIGIN_CONCEALED`. */
const IS_DESTINATION_CONCEALED = `trip.endPlaceId IN ${HIDDEN_STAY_PLACE_IDS} AND coalesce(
  (SELECT hidden FROM stays WHERE id = trip.toStayId),
  (
    SELECT CASE WHEN stay.hidden AND placeId = trip.endPlaceId THEN
      (SELECT category FROM places WHERE id = placeId) = 'other'
      AND NOT EXISTS (SELECT 1 FROM trips WHERE startAt >= trip.endAt AND startAt < arrivedAt)
    END FROM stays AS stay WHERE arrivedAt >= trip.endAt ORDER BY arrivedAt LIMIT 1
  )
)`;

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
    iif(${IS_ORIGIN_CONCEALED}, NULL, trip.startPlaceId) AS originPlaceId,
    iif(${IS_DESTINATION_CONCEALED}, NULL, trip.endPlaceId) AS destinationPlaceId
  FROM trips AS trip;

  CREATE TEMP VIEW IF NOT EXISTS visibleTrips AS SELECT * FROM resolvedTrips WHERE NOT hidden;

  CREATE TEMP VIEW IF NOT EXISTS visibleStays AS SELECT * FROM stays WHERE NOT hidden;
`;
