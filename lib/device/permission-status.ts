import type { PermissionResponse } from "expo";

import type { PermissionStatus } from "@/lib/services/location-provider";

export function convertPermissionResponse({
  granted,
  status,
  canAskAgain,
}: PermissionResponse): PermissionStatus {
  if (granted) return "granted";
  if (status === "undetermined") return "undetermined";
  return canAskAgain ? "denied" : "blocked";
}
