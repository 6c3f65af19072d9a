import type { Authenticator } from "@/lib/services/authenticator";

interface OpenPrompt {
  message: string;
  respond(isOwner: boolean): void;
}

export interface FakeAuthenticator extends Authenticator {
  state: {
    hasScreenLock: boolean;
    openPrompt: OpenPrompt | null;
    promptCount: number;
  };
}

export function createFakeAuthenticator(): FakeAuthenticator {
  const state: FakeAuthenticator["state"] = {
    hasScreenLock: true,
    openPrompt: null,
    promptCount: 0,
  };
  return {
    state,
    hasScreenLock: async () => state.hasScreenLock,
    async authenticateOwner(message) {
      if (!state.hasScreenLock || state.openPrompt) return false;
      state.promptCount += 1;
      const isOwner = await new Promise<boolean>((respond) => {
        state.openPrompt = { message, respond };
      });
      state.openPrompt = null;
      return isOwner;
    },
  };
}
