import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { marksOf, type Round } from '../../model/drills/round';
import { Caption, Group } from '../../Primitives';

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, height: 12 },
  step: { flex: 1, height: 4 },
  right: { height: 12 },
});

/** A step for each question. Right answers stand taller. */
export function RoundProgress({ round }: { round: Round }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const marks = marksOf(round);
  return (
    <Group>
      <Caption>
        {t('practice.questionNumber', { number: round.done.length + 1 })}
      </Caption>
      <View style={styles.steps}>
        {round.questions.map((_, i) => {
          const answered = marks[i] ? theme.good : theme.bad;
          const backgroundColor = i < marks.length ? answered : theme.divider;
          return (
            <View
              key={i}
              style={[
                styles.step,
                marks[i] && styles.right,
                { backgroundColor },
              ]}
            />
          );
        })}
      </View>
    </Group>
  );
}
