import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { chordNamesOf } from '../../../formatters/songs';
import { useNames } from '../../../hooks/useNames';
import { useSize } from '../../../hooks/useSize';
import { clamp } from '../../../model/range';
import { shapesOf, writtenSettings } from '../../../model/songs/arrangement';
import { rowHoldsBar } from '../../../model/songs/rows';
import type { Song } from '../../../model/songs/song';
import { Caption, Group, Heading } from '../../../Primitives';
import { ChartLine } from '../chart/ChartLine';
import { rowsOf, USUAL_TYPE_SIZE } from '../chart/measure';
import { NearestGrips } from '../SongNotes';

/** More would make typing slow, so a long chart shows the part being edited. */
const MOST_ROWS = 12;

export const Preview = memo(
  ({ song, editedBar }: { song: Song; editedBar: number }) => {
    const { t } = useTranslation();
    const names = useNames();
    const [size, measured] = useSize();
    const width = size?.width;
    const { shapes, chordNames, rows } = useMemo(() => {
      const written = shapesOf(song, writtenSettings(song));
      const named = chordNamesOf(written, names);
      return {
        shapes: written,
        chordNames: named,
        rows: width ? rowsOf(song, named, width, USUAL_TYPE_SIZE) : [],
      };
    }, [song, names, width]);
    const edited = rows.findIndex(row =>
      rowHoldsBar(row, Math.min(editedBar, song.bars.length - 1)),
    );
    const first = clamp(edited - 1, {
      min: 0,
      max: Math.max(0, rows.length - MOST_ROWS),
    });
    return (
      <Group {...measured}>
        <Heading role="heading">{t('songs.editor.preview')}</Heading>
        <Caption>
          {song.bars.length > 0
            ? t('songs.editor.summary', {
                count: song.bars.length,
                meter: song.meter,
                key: names.key(shapes.soundingKey),
              })
            : t('songs.editor.noBarsYet')}
        </Caption>
        <View>
          {rows.slice(first, first + MOST_ROWS).map((row, i) => (
            <ChartLine
              key={i}
              row={row}
              song={song}
              chordNames={chordNames}
              typeSize={USUAL_TYPE_SIZE}
            />
          ))}
        </View>
        {rows.length > MOST_ROWS && (
          <Caption>{t('songs.editor.partShown')}</Caption>
        )}
        <NearestGrips {...shapes} chordNames={chordNames} />
      </Group>
    );
  },
);
