import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {selectAuthStatus, useAppSelector} from '../redux';
import {LoadFailedScreen, SplashScreen} from '../screens/startup/StartupScreens';
import {useTheme} from '../theme';
import type {RootStackParamList} from '../types/navigation';
import {RootNavigator} from './RootNavigator';
import {useSignInLinks} from './useSignInLinks';

export function AppNavigation(): ReactElement {
  const authStatus = useAppSelector(selectAuthStatus);
  if (authStatus === 'loading') {
    return <SplashScreen />;
  }
  if (authStatus === 'loadFailed') {
    return <LoadFailedScreen />;
  }
  return <LoadedNavigation isSignedIn={authStatus === 'signedIn'} />;
}

function LoadedNavigation({isSignedIn}: {isSignedIn: boolean}): ReactElement {
  const {colors, isDark} = useTheme();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  useSignInLinks(navigationRef, isReady);

  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{enabled: false}}
      onReady={() => setIsReady(true)}
    >
      <RootNavigator isSignedIn={isSignedIn} />
    </NavigationContainer>
  );
}
