import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useLivePart, useService } from '../../hooks/services';
import { COUNT_IN } from '../../model/playback/performance';
import { countInBeats } from '../../model/playback/song';
import { sequence } from '../../model/range';
import type { Song } from '../../model/songs/song';
import { Lettering } from '../../Primitives';
import { Scheduler } from '../../services/sound/Scheduler';

const Cover = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  flex-direction: row;
  pointer-events: none;
  background-color: ${({ theme }) => theme.panel};
`;

const Beat = styled.View<{ $now: boolean }>`
  flex: 1;
  justify-content: center;
  background-color: ${({ theme, $now }) => ($now ? theme.accent : theme.panel)};
`;

/** Covers the view that holds it until a playing song's first bar. */
export function CountIn({ song }: { song: Song }): ReactElement | null {
  const { t } = useTranslation();
  const { cue } = useService(Scheduler);
  const begun = useLivePart(cue, at => at !== null && at.bar !== COUNT_IN);
  const now = useLivePart(cue, at => at?.bar === COUNT_IN && at.beat);
  return begun ? null : (
    <Cover accessible role="timer" aria-label={t('songs.countIn')}>
      {sequence(countInBeats(song)).map(beat => (
        <Beat key={beat} $now={beat === now}>
          <Lettering $size={32} $tone={beat === now ? 'page' : 'dim'}>
            {beat + 1}
          </Lettering>
        </Beat>
      ))}
    </Cover>
  );
}
