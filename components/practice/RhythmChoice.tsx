import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RHYTHMS } from '../../content/rhythmList';
import { STRUM_BPM_RANGE } from '../../model/drills/timedQuestions';
import { gridOf, type Rhythm } from '../../model/playback/rhythm';
import { Group, Heading, RadioGroup } from '../../Primitives';
import { OptionButton } from '../../widgets/Button';
import { NumberSlider } from '../../widgets/NumberSlider';
import { StrumGrid } from '../../widgets/StrumGrid';

const styles = StyleSheet.create({ rhythm: { minWidth: '30%' } });

export interface Strumming {
  rhythm: Rhythm;
  bpm: number;
}

export function RhythmChoice({
  rhythm,
  bpm,
  onChange,
}: Strumming & { onChange(changed: Strumming): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Group>
        <Heading>{t('practice.rhythm')}</Heading>
        <RadioGroup aria-label={t('practice.rhythm')}>
          {RHYTHMS.map(each => (
            <OptionButton
              key={each.id}
              compact
              grow
              style={styles.rhythm}
              label={each.name}
              checked={each === rhythm}
              onPress={() =>
                each !== rhythm && onChange({ rhythm: each, bpm: each.bpm })
              }
            />
          ))}
        </RadioGroup>
      </Group>
      <StrumGrid grid={gridOf(rhythm)} />
      <NumberSlider
        label={t('music.tempo')}
        valueText={t('music.bpm', { bpm })}
        value={bpm}
        range={STRUM_BPM_RANGE}
        onChange={changed => onChange({ rhythm, bpm: changed })}
      />
    </>
  );
}
