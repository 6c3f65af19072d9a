import { useState } from "react";

import { useAppDispatch, useAppSelector } from "@/hooks/use-runtime";
import { useSaveReporter } from "@/hooks/use-save-reporter";
import type { Settings } from "@/lib/settings/settings-schema";
import { changeSettings } from "@/lib/store/settings-slice";

export interface ConsentRequest {
  onAccept: () => void;
  onDecline: () => void;
}

interface StreetMapSwitch {
  isOn: boolean;
  /** The first switch-on only opens `consentRequest`. */
  setIsOn(isOn: boolean): void;
  consentRequest: ConsentRequest | null;
}

/** Tiles may be requested only while this is true. */
export function useIsStreetMapOn(): boolean {
  return useAppSelector(({ settings }) => settings.streetMapOn && settings.streetMapConsented);
}

export function useStreetMapSwitch(): StreetMapSwitch {
  const dispatch = useAppDispatch();
  const reportSave = useSaveReporter();
  const isOn = useIsStreetMapOn();
  const hasConsented = useAppSelector((state) => state.settings.streetMapConsented);
  const [isConsentRequested, setIsConsentRequested] = useState(false);

  function saveSettings(changes: Partial<Settings>): void {
    void reportSave(dispatch(changeSettings(changes)));
  }

  const consentRequest = {
    onAccept(): void {
      setIsConsentRequested(false);
      saveSettings({ streetMapOn: true, streetMapConsented: true });
    },
    onDecline: (): void => setIsConsentRequested(false),
  };

  return {
    isOn,
    setIsOn(streetMapOn) {
      if (streetMapOn && !hasConsented) setIsConsentRequested(true);
      else if (streetMapOn !== isOn) saveSettings({ streetMapOn });
    },
    consentRequest: isConsentRequested ? consentRequest : null,
  };
}
