import {useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {ToastProvider} from './components/ui';
import {createI18n} from './i18n';
import {AppNavigation} from './navigation/AppNavigation';
import {PlatformProvider, type AppConfig, type PlatformServices} from './platform';
import {selectLanguage, useAppSelector} from './redux';
import {ErrorBoundary} from './screens/startup/ErrorBoundary';
import {createDataLayer} from './sync';
import {useTheme} from './theme';

interface AppProps {
  services: PlatformServices;
  config: AppConfig;
}

export default function App({services, config}: AppProps): ReactElement {
  const {isDark} = useTheme();
  const [dataLayer] = useState(() => createDataLayer(services, config));
  useEffect(() => dataLayer.start(), [dataLayer]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <PlatformProvider services={services} config={config}>
          <Provider store={dataLayer.store}>
            <LanguageProvider>
              <ToastProvider>
                <ErrorBoundary>
                  <AppNavigation />
                </ErrorBoundary>
              </ToastProvider>
            </LanguageProvider>
          </Provider>
        </PlatformProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function LanguageProvider({children}: {children: ReactNode}): ReactElement {
  const language = useAppSelector(selectLanguage);
  const [i18n] = useState(() => createI18n(language));
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [i18n, language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
