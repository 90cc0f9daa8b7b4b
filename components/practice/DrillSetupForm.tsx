import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { byId } from '../../content/byId';
import type { Drill } from '../../content/drillList';
import { RHYTHMS } from '../../content/rhythmList';
import { useSetting } from '../../hooks/store';
import {
  STRUM_BPM_RANGE,
  TRAINER_RHYTHMS,
} from '../../model/drills/timedQuestions';
import { gridOf, type Rhythm } from '../../model/playback/rhythm';
import { LEVELS, type Level } from '../../model/records/progress';
import { Body, Caption, Group } from '../../Primitives';
import { Button } from '../../widgets/Button';
import { Choice } from '../../widgets/Choice';
import { NumberSlider } from '../../widgets/NumberSlider';
import { Screen } from '../../widgets/Screen';
import { StrumGrid } from '../../widgets/StrumGrid';
import { Toggle } from '../../widgets/Toggle';
import { useLanguage } from '../../hooks/useNames';

export interface DrillOptions {
  level: Level;
  rhythm: Rhythm;
  bpm: number;
  microphone: boolean;
}

interface Props {
  drill: Drill;
  best: number | null;
  options: DrillOptions;
  onChange(options: DrillOptions): void;
  onStart(): void;
}

export function DrillSetupForm({
  drill: { kind, summary, levels },
  best,
  options,
  onChange,
  onStart,
}: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const [delayMs] = useSetting('tapDelayMs');
  const change = (changed: Partial<DrillOptions>): void =>
    onChange({ ...options, ...changed });

  return (
    <Screen
      foot={<Button icon="play" label={t('common.start')} onPress={onStart} />}
    >
      <Body>{summary[language]}</Body>
      <Group>
        <Choice
          label={t('practice.difficulty')}
          options={LEVELS}
          value={options.level}
          nameOf={String}
          onChange={level => change({ level })}
        />
        <Caption>{levels[options.level - 1][language]}</Caption>
        {best !== null && (
          <Caption $tone="text">
            {t('practice.best')}: {t('practice.outOfTen', { score: best })}
          </Caption>
        )}
      </Group>
      {kind === 'strum' && (
        <>
          <Choice
            label={t('practice.rhythm')}
            options={TRAINER_RHYTHMS.map(id => byId(RHYTHMS, id))}
            value={options.rhythm}
            nameOf={({ name }) => name}
            onChange={rhythm => change({ rhythm, bpm: rhythm.bpm })}
          />
          <StrumGrid grid={gridOf(options.rhythm)} />
          <NumberSlider
            label={t('music.tempo')}
            valueText={t('music.bpm', { bpm: options.bpm })}
            value={options.bpm}
            range={STRUM_BPM_RANGE}
            onChange={bpm => change({ bpm })}
          />
        </>
      )}
      {(kind === 'strum' || kind === 'reading') && (
        <Toggle
          label={t('practice.useMicrophone')}
          detail={t('practice.useMicrophoneDetail')}
          value={options.microphone}
          onChange={microphone => change({ microphone })}
        />
      )}
      {['timing', 'rhythm', 'strum'].includes(kind) && (
        <Button
          tone="outline"
          icon="timer-cog-outline"
          label={t('practice.delay.current', { ms: delayMs })}
          onPress={() => navigation.navigate('TapDelay')}
        />
      )}
    </Screen>
  );
}
