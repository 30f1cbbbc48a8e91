import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PenaltyPicker, useSolveActions} from '../../../entities/Solve';
import {
  formatResult,
  formatTime,
  type Solve,
} from '../../../entities/Solve/model';
import {formatTps, type Reconstruction} from '../../../features/Reconstruction';
import {useFormats} from '../../../shared/i18n';
import {Card, Icon, Stat, StatRow, Tappable, Text} from '../../../shared/ui';
import {useStyles} from '../styles';
import {CommentDialog} from './CommentDialog';

interface Props {
  solve: Solve;
  result: Reconstruction;
}

const LONGEST_LARGE_TIME = '1:02.50+'.length;
const TONES = {none: 'text', plus2: 'warning', dnf: 'danger'} as const;

export function ResultCard({solve, result}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const {edit} = useSolveActions();
  const [isCommenting, setCommenting] = useState(false);
  const time = formatResult(solve);
  const facts = [
    formats.dateTime(solve.createdAt),
    solve.source !== 'screen' && t(`solveDetail.sources.${solve.source}`),
    solve.challengeDate && t('titles.Challenge'),
    solve.inspectionMs &&
      `${t('reconstruction.inspection')}\u00a0${formatTime(solve.inspectionMs)}`,
  ];

  return (
    <Card style={styles.endsInButton}>
      <View>
        <View style={styles.headline}>
          <Text
            variant="clock"
            tone={TONES[solve.penalty]}
            maxFontSizeMultiplier={1.2}
            style={time.length > LONGEST_LARGE_TIME && styles.longTime}
            testID="solve-time">
            {time}
          </Text>
          {result.stm > 0 && (
            <StatRow>
              <Stat label="STM" value={String(result.stm)} testID="solve-stm" />
              <Stat
                label="TPS"
                value={formatTps(solve.incomplete ? null : result.tps)}
                testID="solve-tps"
              />
            </StatRow>
          )}
        </View>
        <Text variant="caption" tone="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <PenaltyPicker
        solve={solve}
        onChange={penalty => edit(solve.id, {penalty})}
      />
      <Tappable
        style={styles.comment}
        accessibilityHint={t('solveDetail.comment')}
        onPress={() => setCommenting(true)}
        testID="solve-comment">
        <Icon name="comment-edit-outline" size={20} tone="primary" />
        {solve.comment === '' ? (
          <Text variant="label" tone="primary" style={styles.fill}>
            {t('solveDetail.addComment')}
          </Text>
        ) : (
          <Text style={styles.fill}>{solve.comment}</Text>
        )}
      </Tappable>
      {isCommenting && (
        <CommentDialog solve={solve} onClose={() => setCommenting(false)} />
      )}
    </Card>
  );
}
