import type { ReactElement } from "react";

import type { LabeledAction } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import type { IconName } from "@/constants/icons";

interface IconButtonProps extends LabeledAction {
  icon: IconName;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, isDisabled }: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="items-center justify-center rounded-full border border-outline bg-cardBackground"
    >
      <Icon name={icon} />
    </Touchable>
  );
}
