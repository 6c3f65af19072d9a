import type { ReactElement, ReactNode } from "react";

import type { DevSession } from "@/dev/preview/dev-session";

export interface PanelSectionProps {
  session: DevSession;
}

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function PanelSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function SelectControl<Value extends string | number>({
  label,
  value,
  options,
  onChange,
}: ControlProps<Value> & { options: readonly Value[] }): ReactElement {
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(options[event.target.selectedIndex])}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function CheckboxControl({ label, value, onChange }: ControlProps<boolean>): ReactElement {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}

/** A row of buttons, one for each label in `actions`. */
export function ActionButtons({
  actions,
}: {
  actions: Record<string, () => unknown>;
}): ReactElement {
  return (
    <div className="actions">
      {Object.entries(actions).map(([label, runAction]) => (
        <button key={label} onClick={() => void runAction()}>
          {label}
        </button>
      ))}
    </div>
  );
}
