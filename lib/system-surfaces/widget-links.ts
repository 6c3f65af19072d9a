import pLimit from "p-limit";

import { logError } from "@/lib/logging/log-error";
import type { KeyValueStore } from "@/lib/services/key-value-store";
import { SURFACE_COMMANDS, type SurfaceCommand } from "@/lib/services/system-surfaces";

const STORAGE_KEY = "widgetToken";

/**
 * An iOS widget can open its app only through a URL, and so can every other app. The URL therefore
 * carries a secret token that is valid once. Its path is Today, where a rejected link also leads.
 */
interface WidgetLinks {
  buildUrl(command: SurfaceCommand): Promise<string>;
  /** Resolves to the command of `url` and replaces the token, or to null if `url` is not current. */
  redeemUrl(url: string): Promise<SurfaceCommand | null>;
}

function formatUrl(command: SurfaceCommand, token: string): string {
  return `metromio:///?command=${command}&token=${token}`;
}

export function createWidgetLinks(store: KeyValueStore, generateToken: () => string): WidgetLinks {
  const enqueue = pLimit(1);
  let currentToken: string | null = null;

  async function replaceToken(): Promise<string> {
    currentToken = generateToken();
    // On a full disk the token still works until the process ends.
    await store.setItem(STORAGE_KEY, currentToken).catch(logError);
    return currentToken;
  }

  async function loadToken(): Promise<string> {
    currentToken ??= await store.getItem(STORAGE_KEY);
    return currentToken ?? replaceToken();
  }

  return {
    buildUrl: (command) => enqueue(async () => formatUrl(command, await loadToken())),
    redeemUrl: (url) =>
      enqueue(async () => {
        const token = await loadToken();
        const command = SURFACE_COMMANDS.find((candidate) => url === formatUrl(candidate, token));
        if (command) await replaceToken();
        return command ?? null;
      }),
  };
}
