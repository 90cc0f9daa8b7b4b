import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { hasMelody } from '../../content/songbook';
import type { LoopChoice } from '../../hooks/useLoop';
import type { PlayAlong } from '../../hooks/usePlayAlong';
import type { OpenSong } from '../../hooks/useSong';
import { USUAL_PARTS } from '../../model/records/songs';
import { Icon, type IconName } from '../../widgets/Icon';
import { PlayButton } from '../../widgets/PlayButton';
import { Touchable, type TouchableProps } from '../../widgets/Touchable';
import { LoopPanel } from './LoopPanel';
import { PartsDialog } from './PartsDialog';

/** Below this, three tools leave the main button too little room for its full lettering. */
const ROOMY_WIDTH = 360;
const CRAMPED = { compact: true, icon: undefined };

const styles = StyleSheet.create({
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    padding: 8,
    borderTopWidth: 1,
  },
  tool: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 50,
    minHeight: 52,
  },
  label: { fontSize: 13, fontVariant: ['lining-nums'] },
  play: { flex: 1, marginLeft: 4, gap: 2 },
});

function Tool({
  icon,
  label,
  on,
  ...props
}: TouchableProps & {
  icon: IconName;
  label: string;
  on?: boolean;
}): ReactElement {
  const tone = on ? 'accent' : 'text';
  return (
    <Touchable aria-label={label} style={styles.tool} {...props}>
      <Icon name={icon} tone={tone} />
      <Text
        allowFontScaling={false}
        style={[styles.label, { color: useTheme()[tone] }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface Props {
  open: OpenSong;
  along: PlayAlong;
  choice: LoopChoice;
  onStand(): void;
}

export function SongFoot({
  open: { song, settings, change },
  along,
  choice,
  onStand,
}: Props): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const narrow = width < ROOMY_WIDTH * fontScale;
  const [choosingParts, setChoosingParts] = useState(false);
  const { parts = USUAL_PARTS } = settings;

  const looping = Boolean(choice.loop ?? choice.awaited);
  return (
    <>
      {looping && <LoopPanel song={song} choice={choice} />}
      {choosingParts && (
        <PartsDialog
          parts={parts}
          onChange={chosen => change({ parts: chosen })}
          onClose={() => setChoosingParts(false)}
        />
      )}
      <View style={[styles.foot, { borderColor: theme.divider }]}>
        <Tool
          role="switch"
          aria-checked={looping}
          on={looping}
          icon={looping ? 'repeat-off' : 'repeat'}
          label={t('songs.loop.name')}
          onPress={() => (looping ? choice.set(null) : choice.begin())}
        />
        {hasMelody(song) && (
          <Tool
            icon={parts === 'strum' ? 'music-note-off' : 'music-note'}
            label={t('songs.melody')}
            onPress={() => setChoosingParts(true)}
          />
        )}
        <Tool icon="fullscreen" label={t('screens.Stand')} onPress={onStand} />
        <PlayButton
          main
          {...(narrow && hasMelody(song) && CRAMPED)}
          style={styles.play}
          label={t('songs.playAlong')}
          playing={along.playing}
          onPlay={along.start}
          onStop={along.stop}
        />
      </View>
    </>
  );
}
