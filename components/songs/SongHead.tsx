import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { Song } from '../../model/playback/song';
import type { Key } from '../../model/theory/spelling';
import { Caption, Group, Row, TOUCH_SIZE, Title } from '../../Primitives';
import { Facts } from '../../widgets/Facts';
import { useLanguage, useNames } from '../../hooks/useNames';
import { FavouriteButton } from './FavouriteButton';

const SongTitle = styled(Title)`
  flex: 1;
  margin-left: ${TOUCH_SIZE / 2}px;
`;

export function SongHead({
  song,
  soundingKey,
  bpm,
}: {
  song: Song;
  soundingKey: Key;
  bpm: number;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { origin } = song;
  return (
    <Group>
      <Row>
        <SongTitle>{song.title}</SongTitle>
        <FavouriteButton song={song} />
      </Row>
      <Caption $centred>
        {origin
          ? `${origin.place[language]}. ${origin.credit[language]}. ${t('songs.practiceChords')}`
          : t('songs.study')}
      </Caption>
      <Facts
        facts={[
          [t('songs.soundingKey'), useNames().key(soundingKey)],
          [t('music.meter'), song.meter],
          [t('music.tempo'), t('music.bpm', { bpm: Math.round(bpm) })],
        ]}
      />
    </Group>
  );
}
