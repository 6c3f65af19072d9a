import type { SqlDatabase } from "@/lib/services/sql-database";

const PAGE_ROW_COUNT = 2000;
const REAL_COLUMNS = ["lat", "lon", "accuracyM", "speedMps", "altitudeM"];

export const FIX_TUPLE_COLUMNS = ["t", "id", ...REAL_COLUMNS];

export type FixTuple = [
  t: number,
  id: number,
  lat: number,
  lon: number,
  accuracyM: number | null,
  speedMps: number | null,
  altitudeM: number | null,
];

interface FixPage {
  /** An array of `FixTuple`. */
  json: string;
  rowCount: number;
}

/** The JSON functions of SQLite 3.50 print 15 significant digits; a double needs 17 to round-trip. */
function buildExactNumber(column: string): string {
  return `iif(${column} IS NULL, 'null', format('%!.17g', ${column}))`;
}

const FIX_PAGE_SQL = `
  SELECT
    count(*) AS rowCount,
    '[' || group_concat(format('[%s,%s,%s,%s,%s,%s,%s]', t, id, ${REAL_COLUMNS.map(buildExactNumber).join()})) || ']' AS json
  FROM (
    SELECT * FROM fixes WHERE lineId = ? AND (t, id) > (?, ?) AND t <= ?
    ORDER BY t, id LIMIT ${PAGE_ROW_COUNT}
  )`;

function parseLastTuple({ json }: FixPage): FixTuple {
  return JSON.parse(json.slice(json.lastIndexOf("["), -1));
}

/** Yields the line's fixes from `firstMs` to `lastMs`, both inclusive, in time order. Each page is one call. */
export async function* readFixPages(
  database: SqlDatabase,
  lineId: string,
  firstMs: number,
  lastMs: number,
): AsyncGenerator<FixPage, void> {
  let [previousMs, previousId] = [firstMs, -1];
  for (;;) {
    const parameters = [lineId, previousMs, previousId, lastMs];
    const [page] = await database.queryRows<FixPage>(FIX_PAGE_SQL, parameters);
    if (page.rowCount > 0) yield page;
    if (page.rowCount < PAGE_ROW_COUNT) return;
    [previousMs, previousId] = parseLastTuple(page);
  }
}
