import type { ReactElement } from "react";

export function StreetMapRow(): ReactElement | null {
  return null;
}
