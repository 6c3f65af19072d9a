import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewStyle } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";

const SCREEN_MARGIN = 16;
const CONTENT_GAP = 12;
export const KEYBOARD_CLEARANCE = 64;

interface ScreenProps {
  title: string;
  /** A control at the end of the header. */
  action?: ReactNode;
  children: ReactNode;
}

function ScreenFrame({
  header,
  children,
}: {
  header: ReactNode;
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-screenBackground"
      style={{ paddingTop: insets.top, paddingHorizontal: Math.max(insets.left, insets.right) }}
    >
      <View className="min-h-16 flex-row items-center gap-3 px-4 py-2">{header}</View>
      {children}
    </View>
  );
}

/** A tab's screen, with a large title. */
export function TabScreen({
  title,
  subtitle,
  action,
  children,
}: ScreenProps & { subtitle?: string }): ReactElement {
  const header = (
    <>
      <View className="flex-1">
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {action}
    </>
  );
  return <ScreenFrame header={header}>{children}</ScreenFrame>;
}

/** Returns to the previous screen, or to Today when a link opened the current one. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** A pushed screen, with a Back button. */
export function StackScreen({ title, action, children }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const header = (
    <>
      <IconButton icon="arrow-left" label={t("common.back")} onPress={navigateBack} />
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={3}
        maxFontSizeMultiplier={1.5}
        className="flex-1"
      >
        {title}
      </AppText>
      {action}
    </>
  );
  return <ScreenFrame header={header}>{children}</ScreenFrame>;
}

/** The margins of a screen's scrolling content, for a list's `contentContainerStyle`. */
export function useContentPadding(): ViewStyle {
  return {
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SCREEN_MARGIN + useSafeAreaInsets().bottom,
  };
}

/** A screen's scrolling content. It keeps the focused field above the keyboard. */
export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...useContentPadding(), gap: CONTENT_GAP }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
