import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import uuid from 'react-native-uuid';
import { shallowEqual } from 'react-redux';
import { RHYTHMS } from '../../../content/rhythmList';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { useTitle } from '../../../hooks/useTitle';
import { readTempo } from '../../../model/chart/facts';
import {
  CHART_LIMIT,
  isWithinChartLimit,
  NEW_SONG,
} from '../../../model/records/songs';
import { checkName, NAME_LIMIT } from '../../../model/records/text';
import {
  barAt,
  draftOf,
  edited,
  type Fields,
} from '../../../model/songs/draft';
import { METRONOME_RANGE } from '../../../model/theory/meter';
import { Group } from '../../../Primitives';
import { saveOwnSong, selectOwnSong } from '../../../slices/songs';
import { FormScreen } from '../../../widgets/FormScreen';
import { FieldError, TextField } from '../../../widgets/TextField';
import type { ScreenProps } from '../../routes';
import { ChartProblems } from '../SongNotes';
import { CHART_FONT, ChartHelp } from './ChartHelp';
import { Preview } from './Preview';
import { StrumField } from './StrumField';

/** Of the window's height: the whole field stays in view above a keyboard. */
const CHART_SHARE = 0.21;

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: 8 },
  tempo: { width: 84 },
  chart: {
    fontFamily: CHART_FONT,
    fontSize: 16,
    textAlignVertical: 'top',
  },
});

export function SongEditorScreen({
  navigation,
  route: {
    params: { songId, copied },
  },
}: ScreenProps<'SongEditor'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { height } = useWindowDimensions();
  const stored = useAppSelector(state => selectOwnSong(state, songId));
  const [initial] = useState(() =>
    draftOf(stored ?? { ...(copied ?? NEW_SONG), id: uuid.v4() }, RHYTHMS),
  );
  const [draft, setDraft] = useState(initial);
  const [caret, setCaret] = useState(0);
  const [refused, setRefused] = useState(false);
  const { fields, song, reading } = draft;
  const edit = (changed: Partial<Fields>): void =>
    setDraft(now => edited(now, changed, RHYTHMS));
  useTitle(stored?.title ?? t('songs.new'));

  const title = checkName(fields.title);
  const bpm = readTempo(fields.tempo);
  const fits = isWithinChartLimit(fields.chart);
  const hasBars = song.bars.length > 0;

  function save(): boolean {
    setRefused(true);
    return Boolean(
      title.value &&
      bpm &&
      fits &&
      hasBars &&
      dispatch(
        saveOwnSong({
          id: song.id,
          title: title.value,
          rhythmId: fields.rhythmId,
          bpm,
          chart: fields.chart,
        }),
      ),
    );
  }

  function chartError(): string | undefined {
    if (!fits) {
      return t('songs.editor.chartTooLong', { limit: CHART_LIMIT });
    }
    return refused && !hasBars ? t('songs.editor.noChords') : undefined;
  }

  return (
    <FormScreen
      changed={!shallowEqual(fields, initial.fields)}
      onSave={save}
      onClose={
        songId
          ? undefined
          : () => navigation.replace('Song', { songId: song.id })
      }
    >
      <TextField
        label={t('songs.text.title')}
        value={fields.title}
        error={
          title.problem && (refused || title.problem !== 'blank')
            ? t(`songs.editor.title.${title.problem}`, { limit: NAME_LIMIT })
            : undefined
        }
        onChangeText={text => edit({ title: text })}
      />
      <Group>
        <View style={styles.pair}>
          <StrumField
            rhythmId={fields.rhythmId}
            onChange={rhythmId => edit({ rhythmId })}
          />
          <View style={styles.tempo}>
            <TextField
              label={t('songs.text.tempo')}
              inputMode="numeric"
              selectTextOnFocus
              value={fields.tempo}
              onChangeText={tempo => edit({ tempo })}
            />
          </View>
        </View>
        <FieldError
          text={
            refused && !bpm
              ? t('songs.editor.badTempo', METRONOME_RANGE)
              : undefined
          }
        />
      </Group>
      <Group>
        <TextField
          multiline
          label={t('songs.editor.chart')}
          placeholder={t('songs.help.bars.example')}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          style={[styles.chart, { height: CHART_SHARE * height }]}
          value={fields.chart}
          error={chartError()}
          onChangeText={chart => edit({ chart })}
          onSelectionChange={({ nativeEvent }) =>
            setCaret(nativeEvent.selection.start)
          }
        />
        {fits && <ChartProblems problems={reading.problems} />}
      </Group>
      <Preview
        song={useDeferredValue(song)}
        editedBar={useDeferredValue(barAt(draft, caret))}
      />
      <ChartHelp />
    </FormScreen>
  );
}
