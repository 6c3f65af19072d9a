import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button, type LabeledAction } from "@/components/ui/button";
import { ProgressTrack } from "@/components/ui/progress-track";
import { Sheet } from "@/components/ui/sheet";
import { SheetActions } from "@/components/ui/sheet-actions";
import type { DataTask } from "@/hooks/use-data-task";
import { useFormatter } from "@/hooks/use-formatter";
import { joinDetails } from "@/lib/i18n/text";

/** How a sheet presents one task while it runs and after it has failed. */
export interface TaskPresentation {
  task: Omit<DataTask<unknown>, "startTask">;
  runningTitle: string;
  isCancellable: boolean;
  failureTitle: string;
  failureMessage: string;
  failureAction: LabeledAction;
}

interface TaskSheetProps extends TaskPresentation {
  title: string;
  onClose: () => void;
  /** Shown before the task starts and after it has succeeded. */
  children: ReactNode;
}

export function TaskSheet({ task, onClose, children, ...props }: TaskSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();

  if (task.state.status === "running") {
    return (
      // A stray touch on the backdrop must not discard the work.
      <Sheet title={props.runningTitle} onClose={() => undefined}>
        <AppText variant="secondary" color="textSecondary" isNumeric>
          {joinDetails(t("data.keepOpen"), formatPercent(task.percent))}
        </AppText>
        <ProgressTrack fraction={task.percent / 100} label={props.runningTitle} />
        {props.isCancellable && (
          <Button variant="outlined" label={t("common.cancel")} onPress={task.cancelTask} />
        )}
      </Sheet>
    );
  }
  if (task.state.status === "failed") {
    return (
      <Sheet title={props.failureTitle} onClose={onClose}>
        <Banner tone="danger" icon="alert-circle-outline" message={props.failureMessage} />
        <SheetActions
          secondary={{ label: t("common.close"), onPress: onClose }}
          primary={props.failureAction}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={props.title} onClose={onClose}>
      {children}
    </Sheet>
  );
}
