import { useState } from "react";

export const PAGE_SIZE = 30;

/**
 * Returns the row limit of a paged list, and the function that extends it when the list's end is
 * reached. The limit returns to one page whenever `listKey` changes.
 */
export function usePageLimit(listKey: string): [number, (loadedRowCount: number) => void] {
  const [extension, setExtension] = useState({ listKey, limit: PAGE_SIZE });
  const limit = extension.listKey === listKey ? extension.limit : PAGE_SIZE;

  function extendLimit(loadedRowCount: number): void {
    if (loadedRowCount === limit) setExtension({ listKey, limit: limit + PAGE_SIZE });
  }

  return [limit, extendLimit];
}
