import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Icon, Text, type IconName} from '../../../shared/ui';
import {useStyles} from './ScopeStatement.styles';

const COVERS = ['performance', 'brain', 'correlation'] as const;
const NO_CLAIMS = ['intelligence', 'academic', 'transfer', 'clinical'] as const;

function Point({icon, text}: {icon: IconName; text: string}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.point}>
      <Icon name={icon} size={22} />
      <Text style={styles.words}>{text}</Text>
    </View>
  );
}

/** Two cards: what the app measures, and what it does not claim. */
export function ScopeStatement(): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <Card title={t('scope.covers.heading')}>
        {COVERS.map(point => (
          <Point
            key={point}
            icon="information-outline"
            text={t(`scope.covers.${point}`)}
          />
        ))}
      </Card>
      <Card title={t('scope.noClaims.heading')}>
        {NO_CLAIMS.map(point => (
          <Point
            key={point}
            icon="minus-circle-outline"
            text={t(`scope.noClaims.${point}`)}
          />
        ))}
      </Card>
    </>
  );
}
