import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { sequence } from '../../model/range';
import { QUESTION_COUNT } from '../../model/records/progress';
import { Heading, Lettering } from '../../Primitives';

const SCORES_SHOWN = 10;

const styles = StyleSheet.create({
  chart: { flexGrow: 1, maxHeight: 280, gap: 8 },
  columns: { flexGrow: 1, minHeight: 96, flexDirection: 'row', gap: 4 },
  column: { flex: 1 },
  bar: { minHeight: 2 },
});

/** The last ten of `scores` as bars, with the newest in the accent. */
export function RecentScores({ scores }: { scores: number[] }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const shown = scores.slice(-SCORES_SHOWN);
  const title = t('practice.lastScores');
  return (
    <View
      accessible
      role="img"
      aria-label={`${title}: ${shown.join(', ')}`}
      style={styles.chart}
    >
      <Heading>{title}</Heading>
      <View style={styles.columns}>
        {sequence(SCORES_SHOWN).map(i => {
          const score = shown[i] ?? 0;
          const newest = i === shown.length - 1;
          return (
            <View key={i} style={styles.column}>
              <View style={{ flexGrow: QUESTION_COUNT - score }} />
              <Lettering $size={16} $tone={newest ? 'text' : 'dim'}>
                {shown[i]}
              </Lettering>
              <View
                style={[
                  styles.bar,
                  {
                    flexGrow: score,
                    backgroundColor: theme[newest ? 'accent' : 'outline'],
                  },
                ]}
              />
            </View>
          );
        })}
      </View>
    </View>
  );
}
