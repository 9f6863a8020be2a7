import {
  createStaticNavigation,
  DefaultTheme,
  type StaticParamList,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';

import { useAppTheme } from '../context/AppThemeContext';
import { useAppSelector } from '../features/store';
import { signedInScreens, signedOutScreens } from './screens';

const useIsSignedIn = (): boolean => useAppSelector(state => state.session.memberId !== null);
const useIsSignedOut = (): boolean => !useIsSignedIn();

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    SignedIn: { if: useIsSignedIn, screens: signedInScreens },
    SignedOut: { if: useIsSignedOut, screens: signedOutScreens },
  },
});

/** Inferred from each screen's `StaticScreenProps`. */
export type RouteParams = StaticParamList<typeof RootStack>;

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator(): ReactNode {
  const { colors, scheme, direction } = useAppTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <View style={{ flex: 1, direction }}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <Navigation theme={navigationTheme} direction={direction} />
    </View>
  );
}
