import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

/** Puts the name of the thing shown in the screen's header. */
export function useTitle(title: string): void {
  const navigation = useNavigation();
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
