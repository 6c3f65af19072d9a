import type { ReactElement } from "react";
import type { PressableProps } from "react-native";

import { mergeClassNames } from "@/components/ui/class-names";
import { AppPressable } from "@/components/ui/inert-controls";

/** The base of every control: a 48 dp target with pressed and disabled states. */
export function Touchable({
  className,
  role = "button",
  disabled,
  ...pressableProps
}: PressableProps): ReactElement {
  return (
    <AppPressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      className={mergeClassNames(
        "min-h-12 min-w-12 active:opacity-60",
        disabled && "opacity-40",
        className,
      )}
    />
  );
}
