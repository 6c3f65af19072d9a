import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { useAppDispatch, useAppSelector } from "@/hooks/use-runtime";
import { lockNoticeChanged } from "@/lib/store/app-lock-slice";

/** Explains that the app lock cannot work on a phone without a screen lock. */
export function LockNoticeSheet(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const notice = useAppSelector((state) => state.appLock.notice);
  if (notice === null) return null;

  const dismissNotice = (): void => void dispatch(lockNoticeChanged(null));
  return (
    <Sheet title={t(`appLock.notice.${notice}.title`)} onClose={dismissNotice}>
      <AppText color="textSecondary">{t(`appLock.notice.${notice}.body`)}</AppText>
      <Button label={t("common.dismiss")} onPress={dismissNotice} className="mt-2" />
    </Sheet>
  );
}
