import { NavigationContext } from '@react-navigation/native';
import { type ContextType, use, useCallback, useSyncExternalStore } from 'react';

type Navigation = NonNullable<ContextType<typeof NavigationContext>>;

/** Evaluates `predicate` at each change of focus. True outside any screen. */
function useFocusPredicate(predicate: (navigation: Navigation) => boolean): boolean {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const removers = [
        navigation?.addListener('focus', listener),
        navigation?.addListener('blur', listener),
      ];
      return () => removers.forEach((removeListener) => removeListener?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => !navigation || predicate(navigation));
}

/** False on a screen that is mounted behind another. */
export function useIsVisible(): boolean {
  return useFocusPredicate((navigation) => navigation.isFocused());
}

export function useIsTabOrVisible(): boolean {
  return useFocusPredicate(
    (navigation) => navigation.getState().type === 'tab' || navigation.isFocused(),
  );
}
