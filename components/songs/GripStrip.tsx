import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { useTheme } from 'styled-components/native';
import { chordName } from '../../formatters/songs';
import type { OpenSong } from '../../hooks/useSong';
import { isApproximate } from '../../model/songs/arrangement';
import { TOUCH_SIZE } from '../../Primitives';
import { Icon } from '../../widgets/Icon';
import { Touchable } from '../../widgets/Touchable';
import { GripThumbnail } from './GripThumbnail';

/** The grips of a chart with more are reached through its bars. */
const MOST_GRIPS = 24;

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1 },
  grips: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 4 },
  grip: { alignItems: 'center', minWidth: TOUCH_SIZE, paddingVertical: 4 },
  name: {
    paddingHorizontal: 4,
    fontSize: 16,
    fontWeight: '500',
    fontVariant: ['lining-nums'],
  },
});

interface Props extends Pick<OpenSong, 'shapes' | 'voicings' | 'chordNames'> {
  onChord(symbol: string): void;
}

export const GripStrip = memo(
  ({ shapes, voicings, chordNames, onChord }: Props) => {
    const { t } = useTranslation();
    const theme = useTheme();
    return (
      <ScrollView
        horizontal
        testID="grips"
        style={[styles.strip, { borderColor: theme.divider }]}
        contentContainerStyle={styles.grips}
      >
        {[...voicings].slice(0, MOST_GRIPS).map(([symbol, { chosen }]) => {
          const name = chordName(symbol, chordNames);
          return (
            <Touchable
              key={symbol}
              aria-label={t('songs.gripsOf', { name })}
              style={styles.grip}
              onPress={() => onChord(symbol)}
            >
              <Text
                allowFontScaling={false}
                style={[styles.name, { color: theme.text }]}
              >
                {isApproximate(shapes.get(symbol)!) ? `≈ ${name}` : name}
              </Text>
              {chosen ? (
                <GripThumbnail fingering={chosen} />
              ) : (
                <Icon name="alert-circle-outline" tone="dim" />
              )}
            </Touchable>
          );
        })}
      </ScrollView>
    );
  },
);
