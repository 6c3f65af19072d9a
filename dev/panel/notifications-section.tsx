import type { ReactElement, ReactNode } from "react";

import { ActionButtons, PanelSection, type PanelSectionProps } from "@/dev/panel/controls";

export function NotificationCard({
  title,
  body,
  children,
}: {
  title: string;
  body: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <div className="notification" dir="auto">
      <strong>{title}</strong>
      <p>{body}</p>
      {children}
    </div>
  );
}

export function NotificationsSection({ session }: PanelSectionProps): ReactElement {
  const { state, pressAction } = session.device.notificationService;
  const { ongoing, alerts } = state;
  return (
    <PanelSection title="Notifications">
      {ongoing && (
        <NotificationCard {...ongoing}>
          <ActionButtons
            actions={Object.fromEntries(
              ongoing.actions.map(({ command, label }) => [label, () => pressAction(command)]),
            )}
          />
        </NotificationCard>
      )}
      {alerts.map((alert, index) => (
        <NotificationCard key={index} {...alert} />
      ))}
      {!ongoing && alerts.length === 0 && <p>None posted.</p>}
    </PanelSection>
  );
}
