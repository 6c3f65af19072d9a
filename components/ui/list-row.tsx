import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Touchable } from "@/components/ui/touchable";
import type { IconName } from "@/constants/icons";
import { joinSpokenDetails } from "@/lib/i18n/text";

export interface RowText {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

interface ListRowProps extends RowText {
  /** Follows the text, and moves below it when both do not fit. */
  children?: ReactNode;
  /** Always at the end of the row. */
  accessory?: ReactNode;
}

/** The layout of a row. `LinkRow` and `SwitchRow` make the whole of it a control. */
export function ListRow({
  title,
  subtitle,
  icon,
  isDestructive,
  children,
  accessory,
}: ListRowProps): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-1.5">
      {icon && <IconTile icon={icon} tone={isDestructive ? "danger" : "brand"} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full py-0.5">
          <AppText variant="label" color={isDestructive ? "dangerText" : "textPrimary"}>
            {title}
          </AppText>
          {subtitle && (
            <AppText variant="secondary" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {children}
      </View>
      {accessory}
    </View>
  );
}

interface LinkRowProps extends RowText {
  value?: string;
  onPress: () => void;
}

export function LinkRow({ value, onPress, ...rowText }: LinkRowProps): ReactElement {
  const chevron = (
    <View className="-me-1.5 -ms-2">
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </View>
  );
  return (
    <Touchable
      aria-label={joinSpokenDetails(rowText.title, rowText.subtitle, value)}
      onPress={() => onPress()}
    >
      <ListRow {...rowText} accessory={chevron}>
        {value && (
          <AppText color="textSecondary" className="max-w-full">
            {value}
          </AppText>
        )}
      </ListRow>
    </Touchable>
  );
}
