import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, type ComponentRef, type RefObject } from 'react';
import { Keyboard, TextInput, type View } from 'react-native';

/** Leaves room for the error or note under a field. */
const FIELD_MARGIN = 48;

/** Once the keyboard has shrunk the viewport, scrolls the focused field back into it. */
export function useFieldReveal(
  viewportRef: RefObject<ComponentRef<typeof View> | null>,
  scrollBy: (distance: number) => void,
): void {
  const isScreenFocused = useIsFocused();
  const revealField = useEffectEvent(() => {
    const field = TextInput.State.currentlyFocusedInput();
    if (!isScreenFocused || !field || !viewportRef.current) return;
    const overflow =
      field.getBoundingClientRect().bottom +
      FIELD_MARGIN -
      viewportRef.current.getBoundingClientRect().bottom;
    if (overflow > 0) scrollBy(overflow);
  });
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => revealField());
    return () => subscription.remove();
  }, []);
}
