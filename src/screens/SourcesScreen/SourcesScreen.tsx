import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SOURCE_TOPICS, SOURCES} from '../../entities/Scope/model';
import {Card, Screen, Text} from '../../shared/ui';
import {Citation} from './components/Citation';

export function SourcesScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <Text tone="muted">{t('sources.study')}</Text>
      <Text tone="muted">{t('sources.ownVersions')}</Text>
      {SOURCE_TOPICS.map(topic => (
        <Card key={topic} title={t(`sources.topics.${topic}`)}>
          {SOURCES.filter(source => source.topic === topic).map(source => (
            <Citation key={source.title} source={source} />
          ))}
        </Card>
      ))}
    </Screen>
  );
}
