import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import type {ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Padding for the system bars that no header or tab bar covers already. */
export function useBarClearance(headless: boolean = false): ViewStyle {
  const insets = useSafeAreaInsets();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    paddingTop: headless ? insets.top : 0,
    paddingBottom: isInTabs ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
}
