import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useTaskHistory} from '../../entities/TaskResult';
import {TASKS} from '../../entities/TaskResult/model';
import {Card, Loaded, Row, Screen, Text} from '../../shared/ui';
import {HiddenResultsNotice} from './components/HiddenResultsNotice';
import {TaskCard} from './components/TaskCard';

export function PerformanceScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <Text tone="muted">{t('performance.intro')}</Text>
      <Loaded query={useTaskHistory()}>
        {({results, hidden}) => (
          <>
            {TASKS.map(task => (
              <TaskCard
                key={task}
                task={task}
                results={results.filter(result => result.task === task)}
                hasHidden={hidden > 0}
                onPress={() => navigation.navigate('Task', {task})}
              />
            ))}
            {hidden > 0 && <HiddenResultsNotice count={hidden} />}
          </>
        )}
      </Loaded>
      <Card>
        <Row
          testID="open-scope"
          icon="information-outline"
          title={t('titles.Scope')}
          detail={t('performance.scopeHint')}
          onPress={() => navigation.navigate('Scope')}
        />
        <Row
          testID="open-sources"
          icon="book-open-outline"
          title={t('titles.Sources')}
          detail={t('performance.sourcesHint')}
          onPress={() => navigation.navigate('Sources')}
        />
      </Card>
    </Screen>
  );
}
