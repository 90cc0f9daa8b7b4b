import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { Grid } from '../model/playback/rhythm';
import { Lettering } from '../Primitives';
import { Icon } from './Icon';

const ICONS = {
  down: 'arrow-down-bold',
  up: 'arrow-up-thin',
  mute: 'close-thick',
  rasgueo: 'chevron-triple-down',
} as const;

const Bar = styled.View`
  flex-direction: row;
  border-right-width: 2px;
  border-color: ${({ theme }) => theme.outline};
`;

const Slot = styled.View<{ $onBeat: boolean; $now: boolean }>`
  flex: 1;
  align-items: center;
  padding: 4px 0;
  border-left-width: ${({ $onBeat }) => ($onBeat ? 2 : 0)}px;
  border-color: ${({ theme }) => theme.outline};
  background-color: ${({ theme, $now }) => ($now ? theme.accent : theme.panel)};
`;

/** `beat` is the one now sounding, counted from 0 with fractions. */
export function StrumGrid({
  grid: { slots, slotsPerBeat, meter },
  beat = null,
}: {
  grid: Grid;
  beat?: number | null;
}): ReactElement {
  const { t } = useTranslation();
  // 6/8 has two beats, but is counted to six.
  const slotsPerCount = meter === '6/8' ? slotsPerBeat / 3 : slotsPerBeat;
  return (
    <Bar
      accessible
      role="img"
      aria-label={t('music.strum', {
        strokes: slots
          .map(stroke => t(`music.strokes.${stroke ?? 'rest'}`))
          .join(', '),
      })}
    >
      {slots.map((stroke, slot) => {
        const now = beat !== null && Math.round(beat * slotsPerBeat) === slot;
        return (
          <Slot key={slot} $onBeat={slot % slotsPerBeat === 0} $now={now}>
            <Icon
              name={stroke ? ICONS[stroke] : 'circle-small'}
              size={slots.length > 8 ? 20 : 28}
              tone={now ? 'page' : 'text'}
            />
            {slot % slotsPerCount === 0 && (
              <Lettering $size={16} $tone={now ? 'page' : 'dim'}>
                {slot / slotsPerCount + 1}
              </Lettering>
            )}
          </Slot>
        );
      })}
    </Bar>
  );
}
