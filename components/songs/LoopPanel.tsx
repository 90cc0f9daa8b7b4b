import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { headingOf } from '../../formatters/songs';
import type { LoopChoice } from '../../hooks/useLoop';
import { SPEED_UP_PERCENT } from '../../model/playback/song';
import { sectionsOf } from '../../model/songs/rows';
import type { Song } from '../../model/songs/song';
import { Caption, Row } from '../../Primitives';
import { Announcement } from '../../widgets/Announcement';
import { OptionButton } from '../../widgets/Button';
import { Chip, Chips } from './Chips';

/** Later ones are looped by their bars. */
const MOST_SECTIONS = 30;

const Frame = styled.View`
  border-top-width: 2px;
  border-color: ${({ theme }) => theme.accent};
`;

const Line = styled(Row)`
  justify-content: space-between;
  padding: 8px 16px;
`;

const Status = styled(Announcement)`
  flex-shrink: 1;
`;

const Faster = styled(OptionButton)`
  flex-shrink: 1;
  padding: 4px 8px;
`;

/** Says which bar to tap next, and then which are looped. */
export function LoopPanel({
  song,
  choice,
}: {
  song: Song;
  choice: LoopChoice;
}): ReactElement {
  const { t } = useTranslation();
  const { loop, awaited } = choice;
  const sections =
    awaited === 'first' ? sectionsOf(song.bars).slice(0, MOST_SECTIONS) : [];
  const status = loop
    ? t('songs.loop.bars', {
        count: loop.to - loop.from + 1,
        from: loop.from + 1,
        to: loop.to + 1,
      })
    : t(`songs.loop.${sections.length > 0 ? 'firstOrSection' : awaited!}`);
  return (
    <Frame>
      <Line>
        <Status text={status}>
          <Caption $tone="text">{status}</Caption>
        </Status>
        {loop && (
          <Faster
            compact
            role="switch"
            icon="speedometer"
            label={t('songs.loop.faster', { percent: SPEED_UP_PERCENT })}
            checked={loop.faster}
            onPress={() => choice.setFaster(!loop.faster)}
          />
        )}
      </Line>
      {sections.length > 0 && (
        <Chips label={t('songs.loop.section')}>
          {sections.map(section => (
            <Chip
              key={section.from}
              label={`${headingOf(song.bars[section.from], t)} · ${section.from + 1}–${section.to + 1}`}
              checked={false}
              onPress={() => choice.set(section)}
            />
          ))}
        </Chips>
      )}
    </Frame>
  );
}
