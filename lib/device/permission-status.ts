import type { PermissionResponse } from "expo";

import type { PermissionStatus } from "@/lib/services/location-provider";

export function convertPermissionResponse({
  status,
  canAskAgain,
}: PermissionResponse): PermissionStatus {
  if (status === "granted") return "granted";
  if (status === "undetermined") return "undetermined";
  return canAskAgain ? "denied" : "blocked";
}
