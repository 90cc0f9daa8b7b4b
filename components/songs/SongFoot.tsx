import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { hasMelody } from '../../content/songbook';
import type { LoopChoice } from '../../hooks/useLoop';
import type { PlayAlong } from '../../hooks/usePlayAlong';
import type { OpenSong } from '../../hooks/useSong';
import { PARTS, USUAL_PARTS } from '../../model/records/songs';
import { Choice } from '../../widgets/Choice';
import { Icon, type IconName } from '../../widgets/Icon';
import { PlayButton } from '../../widgets/PlayButton';
import { Foot } from '../../widgets/Screen';
import { Touchable, type TouchableProps } from '../../widgets/Touchable';
import { LoopPanel } from './LoopPanel';

/** Below this, three tools leave the main button too little room for its full lettering. */
const ROOMY_WIDTH = 380;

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
  const narrow = useWindowDimensions().width < ROOMY_WIDTH;
  const [choosingParts, setChoosingParts] = useState(false);
  const { parts = USUAL_PARTS } = settings;

  const looping = Boolean(choice.loop ?? choice.awaited);
  return (
    <>
      {looping && <LoopPanel song={song} choice={choice} />}
      {choosingParts && (
        <Foot>
          <Choice
            label={t('songs.parts.label')}
            options={PARTS}
            value={parts}
            nameOf={each => t(`songs.parts.${each}`)}
            onChange={each => change({ parts: each })}
          />
        </Foot>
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
            aria-expanded={choosingParts}
            on={choosingParts}
            icon={parts === 'strum' ? 'music-note-off' : 'music-note'}
            label={t('songs.melody')}
            onPress={() => setChoosingParts(!choosingParts)}
          />
        )}
        <Tool icon="fullscreen" label={t('screens.Stand')} onPress={onStand} />
        <PlayButton
          main
          compact={narrow && hasMelody(song)}
          style={styles.play}
          label={t('songs.playAlong')}
          playing={along.playing}
          onPlay={() => {
            setChoosingParts(false);
            along.start();
          }}
          onStop={along.stop}
        />
      </View>
    </>
  );
}
