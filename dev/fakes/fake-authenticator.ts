import type { AuthenticationPrompt, Authenticator } from "@/lib/services/authenticator";

import type { FakeAppLifecycle } from "@/dev/fakes/fake-app-lifecycle";

export const AUTHENTICATION_RESPONSES = ["manual", "success", "failure"] as const;

export interface FakeAuthenticator extends Authenticator {
  state: {
    hasScreenLock: boolean;
    /** `manual` leaves each prompt open until `answerPrompt` is called. */
    promptResponse: (typeof AUTHENTICATION_RESPONSES)[number];
    openPrompt: AuthenticationPrompt | null;
    promptCount: number;
  };
  answerPrompt(isOwner: boolean): void;
}

/** As on iOS, the app is inactive while a prompt is open. */
export function createFakeAuthenticator(appLifecycle: FakeAppLifecycle): FakeAuthenticator {
  const state: FakeAuthenticator["state"] = {
    hasScreenLock: true,
    promptResponse: "success",
    openPrompt: null,
    promptCount: 0,
  };
  let resolvePrompt: ((isOwner: boolean) => void) | null = null;

  return {
    state,
    hasScreenLock: async () => state.hasScreenLock,
    async authenticateOwner(prompt) {
      resolvePrompt?.(false);
      if (!state.hasScreenLock || appLifecycle.getState() === "background") return false;
      state.promptCount += 1;
      if (state.promptResponse !== "manual") return state.promptResponse === "success";
      state.openPrompt = prompt;
      appLifecycle.setState("inactive");
      return new Promise((resolve) => (resolvePrompt = resolve));
    },
    answerPrompt(isOwner) {
      if (state.openPrompt === null) throw new Error("No authentication prompt is open");
      state.openPrompt = null;
      resolvePrompt?.(isOwner);
      if (appLifecycle.getState() === "inactive") appLifecycle.setState("active");
    },
  };
}
