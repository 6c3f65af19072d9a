import type { RawFix } from "@/lib/domain/types";
import { z } from "zod";

const optionalNumber = z.number().nullable().default(null);

const traceSchema = z.object({
  fixes: z
    .array(
      z.object({
        t: z.number(),
        lat: z.number(),
        lon: z.number(),
        accuracyM: optionalNumber,
        speedMps: optionalNumber,
        altitudeM: optionalNumber,
      }),
    )
    .min(1),
});

/** Reads the fixes of a JSON trace, `{ "fixes": [{ "t", "lat", "lon", ... }] }`. */
export function parseTraceFixes(json: string): RawFix[] {
  return traceSchema.parse(JSON.parse(json)).fixes;
}
