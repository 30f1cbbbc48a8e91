import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useTheme} from '../theme';
import {EmptyState} from './EmptyState';
import {useStyles} from './EmptyState.styles';

interface Props<Data> {
  query: {data?: Data; isError: boolean; refetch(): unknown};
  children(data: Data): ReactNode;
}

/** A query's data, or a spinner, or its failure with a way to try again. */
export function Loaded<Data>({query, children}: Props<Data>): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();

  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.loadFailed')}
        action={{label: t('common.retry'), onPress: () => query.refetch()}}
      />
    );
  }
  if (query.data === undefined) {
    return (
      <View style={styles.centered}>
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.primary}
        />
      </View>
    );
  }
  return children(query.data);
}
