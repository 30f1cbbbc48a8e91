import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from './ConfirmDialog';

/** While there is unsaved typing, asks before the screen is left. */
export function LeaveGuard({when}: {when: boolean}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({data}) => setLeaving(data.action));

  return (
    leaving && (
      <ConfirmDialog
        title={t('unsaved.title')}
        message={t('unsaved.message')}
        confirmLabel={t('unsaved.discard')}
        onCancel={() => setLeaving(null)}
        onConfirm={() => {
          setLeaving(null);
          navigation.dispatch(leaving);
        }}
      />
    )
  );
}
