import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

/** Removes the back button, the swipe and Android's back action while `isBlocked`. */
export function useBlockedBackNavigation(isBlocked: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(isBlocked, () => undefined);
  useLayoutEffect(() => {
    navigation.setOptions({
      gestureEnabled: !isBlocked,
      headerBackVisible: !isBlocked,
      headerLeft: isBlocked ? () => null : undefined,
    });
  }, [navigation, isBlocked]);
}
