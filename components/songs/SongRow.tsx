import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import {
  genreOf,
  hasMelody,
  isOwn,
  songOf,
  type Entry,
} from '../../content/songbook';
import type { NoteNames } from '../../formatters/notes';
import { chordNamesOf } from '../../formatters/songs';
import { useSavedSettings } from '../../hooks/useSong';
import { shapesOf } from '../../model/songs/arrangement';
import { Touchable } from '../../widgets/Touchable';
import { FavouriteButton } from './FavouriteButton';

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 16,
    borderBottomWidth: 1,
  },
  main: {
    flex: 1,
    gap: 2,
    paddingVertical: 10,
    paddingLeft: 16,
    paddingRight: 8,
  },
  title: { fontSize: 20, fontWeight: '500' },
  facts: { fontSize: 16 },
  chords: { fontSize: 16, fontWeight: '500' },
});

const MOST_CHORDS = 6;

/** A song's genre, key and chords, as the player has set it. */
export const SongRow = memo(
  ({ entry, names }: { entry: Entry; names: NoteNames }) => {
    const { t } = useTranslation();
    const theme = useTheme();
    const navigation = useNavigation();
    const song = songOf(entry);
    const settings = useSavedSettings(song);
    const shapes = shapesOf(song, settings);
    const chords = [...chordNamesOf(shapes, names).values()];
    const facts = [
      genreOf(entry).name,
      names.key(shapes.soundingKey),
      settings.capo > 0 && `${t('songs.text.capo')} ${settings.capo}`,
      isOwn(entry) && t('songs.yours'),
      hasMelody(entry) && t('songs.melody'),
    ];
    return (
      <View style={[styles.row, { borderColor: theme.divider }]}>
        <Touchable
          style={styles.main}
          onPress={() => navigation.navigate('Song', { songId: song.id })}
        >
          <Text style={[styles.title, { color: theme.text }]}>
            {song.title}
          </Text>
          <Text style={[styles.facts, { color: theme.dim }]}>
            {facts.filter(Boolean).join(' · ')}
          </Text>
          <Text style={[styles.chords, { color: theme.accent }]}>
            {chords.slice(0, MOST_CHORDS).join('   ')}
            {chords.length > MOST_CHORDS &&
              `   +${chords.length - MOST_CHORDS}`}
          </Text>
        </Touchable>
        <FavouriteButton song={song} />
      </View>
    );
  },
);
