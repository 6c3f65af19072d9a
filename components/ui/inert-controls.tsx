/** `pointerEvents` stops only touches, so behind the lock each control must refuse a keyboard itself. */
import { createContext, type ReactElement, useContext } from "react";
import { Pressable, type PressableProps, TextInput, type TextInputProps } from "react-native";

const INERT_PRESSABLE_PROPS = { tabIndex: -1, onPress: null, onLongPress: null } as const;
const INERT_INPUT_PROPS = { readOnly: true };

export const IsInertContext = createContext(false);

export function AppPressable(props: PressableProps): ReactElement {
  const isInert = useContext(IsInertContext);
  // eslint-disable-next-line no-restricted-syntax -- This is the wrapper that the rule requires.
  return <Pressable {...props} {...(isInert && INERT_PRESSABLE_PROPS)} />;
}

export function AppTextInput(props: TextInputProps): ReactElement {
  const isInert = useContext(IsInertContext);
  // eslint-disable-next-line no-restricted-syntax -- This is the wrapper that the rule requires.
  return <TextInput {...props} {...(isInert && INERT_INPUT_PROPS)} />;
}
