import {
  useContext,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import {I18nContext} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useSettings} from '../../entities/Settings';
import {selectTimerBusy} from '../../entities/Timer';
import {ReminderKeeper} from '../../features/Reminder';
import {SmartCubeProvider} from '../../features/SmartCube';
import {SyncProvider} from '../../features/Sync';
import {useServices} from '../../shared/api';
import {bestLanguage} from '../../shared/i18n';
import {Themed, Toasts} from '../../shared/ui';

interface Props {
  children: ReactNode;
}

function ToastsBetweenSolves({children}: Props): ReactElement {
  return <Toasts held={useSelector(selectTimerBusy)}>{children}</Toasts>;
}

/** Whatever follows the active profile's settings, or outlives a screen. */
export function ProfileProviders({children}: Props): ReactElement {
  const {preferredLanguages} = useServices();
  const {language, theme} = useSettings();
  const {i18n} = useContext(I18nContext);

  useLayoutEffect(() => {
    const wanted = language ?? bestLanguage(preferredLanguages);
    if (wanted !== i18n.language) {
      i18n.changeLanguage(wanted);
    }
  }, [i18n, language, preferredLanguages]);

  return (
    <Themed choice={theme}>
      <ReminderKeeper />
      <ToastsBetweenSolves>
        <SyncProvider>
          <SmartCubeProvider>{children}</SmartCubeProvider>
        </SyncProvider>
      </ToastsBetweenSolves>
    </Themed>
  );
}
