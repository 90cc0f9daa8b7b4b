import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { Drill } from '../../content/drillList';
import { useSetting } from '../../hooks/store';
import { useLanguage, useNames } from '../../hooks/useNames';
import type { DrillKind } from '../../model/drills';
import type { Level } from '../../model/records/progress';
import type { Chord } from '../../model/theory/chords';
import { Body, Caption, Headline, Row } from '../../Primitives';
import { Button } from '../../widgets/Button';
import { Icon } from '../../widgets/Icon';
import { Screen } from '../../widgets/Screen';
import { Toggle } from '../../widgets/Toggle';
import { DRILL_ICONS } from './icons';
import { LevelCards } from './LevelCards';
import { RhythmChoice, type Strumming } from './RhythmChoice';

const LISTENING: DrillKind[] = ['strum', 'reading', 'changes'];
const TIMED: DrillKind[] = ['timing', 'rhythm', 'strum'];

const Summary = styled(Row)`
  flex-grow: 0.3;
  gap: 16px;
`;

export interface DrillOptions extends Strumming {
  level: Level;
  microphone: boolean;
}

interface Props {
  drill: Drill;
  /** A lesson's, for Chord changes. */
  chords?: Chord[];
  options: DrillOptions;
  onChange(options: DrillOptions): void;
  onStart(): void;
}

export function DrillSetupForm({
  drill: { id, kind, summary, levels },
  chords,
  options,
  onChange,
  onStart,
}: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const names = useNames();
  const navigation = useNavigation();
  const [delayMs] = useSetting('tapDelayMs');
  const change = (changed: Partial<DrillOptions>): void =>
    onChange({ ...options, ...changed });

  return (
    <Screen
      foot={
        <>
          {kind === 'strum' && (
            <Caption $centred>
              {[
                options.rhythm.name,
                t('music.bpm', { bpm: options.bpm }),
                t('practice.level', { level: options.level }),
              ].join(' · ')}
            </Caption>
          )}
          <Button
            main
            icon="play"
            label={t('common.start')}
            onPress={onStart}
          />
        </>
      }
    >
      <Summary>
        <Icon name={DRILL_ICONS[kind]} tone="accent" size={56} />
        <Body>{summary[language]}</Body>
      </Summary>
      {chords && (
        <Headline $centred>
          {chords.map(chord => names.chord(chord)).join(' · ')}
        </Headline>
      )}
      {kind === 'strum' && (
        <RhythmChoice
          rhythm={options.rhythm}
          bpm={options.bpm}
          onChange={change}
        />
      )}
      <LevelCards
        drillId={id}
        value={options.level}
        describe={level =>
          chords
            ? t(`practice.lessonChanges.${level}`)
            : levels[level - 1][language]
        }
        onChange={level => change({ level })}
      />
      {LISTENING.includes(kind) && (
        <Toggle
          label={t('practice.useMicrophone')}
          detail={t('practice.useMicrophoneDetail')}
          value={options.microphone}
          onChange={microphone => change({ microphone })}
        />
      )}
      {TIMED.includes(kind) && (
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
