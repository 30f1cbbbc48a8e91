import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {CaseDiagram} from '../../../entities/Algorithm';
import {caseName, type CaseProgress} from '../../../entities/Algorithm/model';
import {Button, Card, Text} from '../../../shared/ui';
import {setUpsOf} from '../model';
import {useStyles} from './Trainer.styles';

export function Flashcard({progress}: {progress: CaseProgress}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {height} = useWindowDimensions();
  const {algCase, primaryAlg} = progress;
  const [isRevealed, setRevealed] = useState(false);
  const [setUp] = useState(() => {
    const setUps = setUpsOf(algCase);
    return setUps[Math.floor(Math.random() * setUps.length)];
  });

  return (
    <>
      <Card style={styles.setUp}>
        <Text variant="caption" tone="muted" centered>
          {t('trainer.setUp')}
        </Text>
        <Text variant="mono" centered testID="trainer-set-up">
          {setUp}
        </Text>
      </Card>
      <Card style={styles.flashcard}>
        <View style={styles.picture}>
          <CaseDiagram algCase={algCase} width={height < 700 ? 120 : 216} />
        </View>
        {isRevealed ? (
          <View aria-live="polite">
            <Text variant="caption" tone="muted" centered>
              {caseName(algCase)}
            </Text>
            <Text variant="monoLarge" centered testID="trainer-algorithm">
              {primaryAlg}
            </Text>
          </View>
        ) : (
          <Button
            kind="tonal"
            icon="eye-outline"
            label={t('trainer.reveal')}
            onPress={() => setRevealed(true)}
          />
        )}
      </Card>
    </>
  );
}
