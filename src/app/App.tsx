import {useState, type ReactElement, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {RuntimeContext} from '../shared/api';
import {bestLanguage, createI18n} from '../shared/i18n';
import type {Services} from '../shared/services';
import {RootNavigator} from './navigation/RootNavigator';
import {CrashBoundary} from './providers/CrashBoundary';
import {FailureScreen} from './providers/FailureScreen';
import {ProfileProviders} from './providers/ProfileProviders';
import {useLaunch} from './useLaunch';

interface Props {
  services: Services;
  /** Anything of the entry's own, shown below the screens. */
  children?: ReactNode;
}

export function App({services, children}: Props): ReactElement {
  const [i18n] = useState(() =>
    createI18n(bestLanguage(services.preferredLanguages)),
  );
  const {launched, failure, round, retry} = useLaunch(services);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <I18nextProvider i18n={i18n}>
        {failure && <FailureScreen cause={failure} onRetry={retry} />}
        {launched && (
          <CrashBoundary key={round} crashReports={services.crashReports}>
            <RuntimeContext value={launched.runtime}>
              <Provider store={launched.store}>
                <ProfileProviders>
                  <RootNavigator />
                  {children}
                </ProfileProviders>
              </Provider>
            </RuntimeContext>
          </CrashBoundary>
        )}
      </I18nextProvider>
    </SafeAreaProvider>
  );
}
