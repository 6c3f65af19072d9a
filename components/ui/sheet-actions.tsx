import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";

import {
  Button,
  ButtonRow,
  type LabeledAction,
  ROW_BUTTON_CLASS_NAME,
} from "@/components/ui/button";

interface SheetActionsProps {
  secondary: LabeledAction;
  primary: ComponentProps<typeof Button>;
}

/** The pair of buttons that ends a sheet. */
export function SheetActions({ secondary, primary }: SheetActionsProps): ReactElement {
  return (
    <View className="pt-1">
      <ButtonRow>
        <Button variant="outlined" {...secondary} className={ROW_BUTTON_CLASS_NAME} />
        <Button {...primary} className={ROW_BUTTON_CLASS_NAME} />
      </ButtonRow>
    </View>
  );
}
