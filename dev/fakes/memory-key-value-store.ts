import type { KeyValueStore } from "@/lib/services/key-value-store";

import { assertDiskSpace, type FakeHardware } from "@/dev/fakes/fake-hardware";

export interface MemoryKeyValueStore extends KeyValueStore {
  items: Map<string, string>;
}

export function createMemoryKeyValueStore(
  hardware: FakeHardware,
  items = new Map<string, string>(),
): MemoryKeyValueStore {
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      assertDiskSpace(hardware);
      items.set(key, value);
    },
  };
}
