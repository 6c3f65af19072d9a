import { updateRow } from "@/lib/database/statements";
import type { DetectedTrip } from "@/lib/database/trip-repository";
import type { SqlDatabase } from "@/lib/services/sql-database";

const EDITED_ROW_SQL = {
  stay: "SELECT id FROM stays WHERE id = ? AND (hidden OR note IS NOT NULL)",
  trip: "SELECT id FROM trips WHERE id = ? AND (hidden OR coalesce(modeUser, note, purpose) IS NOT NULL)",
};

/** Returns whether the user has set any column of the stay or trip. */
export async function isRowEdited(
  database: SqlDatabase,
  kind: "stay" | "trip",
  id: string,
): Promise<boolean> {
  const rows = await database.queryRows(EDITED_ROW_SQL[kind], [id]);
  return rows.length > 0;
}

export function updateDetectedTrip(
  database: SqlDatabase,
  tripId: string,
  changes: Partial<DetectedTrip>,
): Promise<void> {
  return updateRow(database, "trips", tripId, changes);
}
