import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  SessionSummary,
  type SessionOverview,
} from '../../../features/Statistics';
import {Text} from '../../../shared/ui';
import {useStyles} from '../styles';
import {AVERAGE_COLUMNS} from './SolveRow';

export const ListHeader = memo(function Header({
  overview,
}: {
  overview: SessionOverview;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <>
      <SessionSummary overview={overview} />
      <View aria-hidden style={[styles.heads, styles.columns]}>
        <Text variant="caption" tone="muted" style={styles.result}>
          {t('statistics.time')}
        </Text>
        {AVERAGE_COLUMNS.map(column => (
          <Text
            key={column}
            variant="caption"
            tone="muted"
            style={styles.average}>
            {t(`statistics.categories.${column}`)}
          </Text>
        ))}
      </View>
    </>
  );
});
