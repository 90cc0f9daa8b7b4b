import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { byId } from '../../content/byId';
import { RHYTHMS } from '../../content/rhythmList';
import { useLivePart, useService } from '../../hooks/services';
import { useNames } from '../../hooks/useNames';
import type { OpenSong } from '../../hooks/useSong';
import { tempoOnPass } from '../../model/playback/song';
import { TOUCH_SIZE } from '../../Primitives';
import { Scheduler } from '../../services/sound/Scheduler';
import { Icon } from '../../widgets/Icon';
import { Touchable } from '../../widgets/Touchable';
import { CountIn } from './CountIn';

const SETTINGS = ['key', 'capo', 'strum', 'tempo'] as const;
export type Setting = (typeof SETTINGS)[number];

const styles = StyleSheet.create({
  head: { flexDirection: 'row' },
  setting: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 4,
    borderBottomWidth: 2,
  },
  label: { fontSize: 14, fontVariant: ['lining-nums'] },
  value: {
    fontSize: 18,
    fontWeight: '500',
    textAlign: 'center',
    fontVariant: ['lining-nums', 'tabular-nums'],
  },
});

interface Props {
  open: OpenSong;
  playing: boolean;
  unfolded: string | null;
  onToggle(setting: Setting): void;
}

/** Key, capo, strum and tempo in one row. Each unfolds its control. */
export function SongHead({
  open: { song, settings, soundingKey },
  playing,
  unfolded,
  onToggle,
}: Props): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const pass = useLivePart(useService(Scheduler).cue, cue => cue?.pass ?? 0);
  const percent = tempoOnPass(settings.tempoPct, pass);
  const values: Record<Setting, string> = {
    key: useNames().chord(
      { root: soundingKey.tonic, type: soundingKey.minor ? 'm' : 'major' },
      soundingKey,
    ),
    capo: settings.capo > 0 ? String(settings.capo) : t('common.no'),
    strum: `${byId(RHYTHMS, song.rhythmId).name.split(' ')[0]} ${song.meter}`,
    tempo: t('songs.percent', { percent }),
  };
  return (
    <View style={[styles.head, { backgroundColor: theme.panel }]}>
      {SETTINGS.map(setting => {
        const label = t(`songs.text.${setting}`);
        const expanded = setting === unfolded;
        return (
          <Touchable
            key={setting}
            aria-label={`${label}: ${values[setting]}`}
            aria-expanded={expanded}
            style={[
              styles.setting,
              { borderColor: expanded ? theme.accent : theme.panel },
            ]}
            onPress={() => onToggle(setting)}
          >
            <Text
              allowFontScaling={false}
              style={[styles.label, { color: theme.dim }]}
            >
              {label}
              <Icon
                name={expanded ? 'chevron-up' : 'chevron-down'}
                tone="accent"
                size={14}
              />
            </Text>
            <Text
              allowFontScaling={false}
              style={[styles.value, { color: theme.text }]}
            >
              {values[setting]}
            </Text>
          </Touchable>
        );
      })}
      {playing && <CountIn song={song} />}
    </View>
  );
}
