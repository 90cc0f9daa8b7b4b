import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { chordName } from '../../formatters/songs';
import type { OpenSong } from '../../hooks/useSong';
import { chordsOf } from '../../model/songs/arrangement';
import { RadioGroup, Wrap } from '../../Primitives';
import { Button, OptionButton } from '../../widgets/Button';
import { Dialog } from '../../widgets/Dialog';
import { GripChoice } from './GripChoice';

interface Props {
  bar: number;
  open: OpenSong;
  playing: boolean;
  onPlay(): void;
  onLoop(): void;
  onClose(): void;
}

/** What a tap on a bar offers: its grips, and a place to start or loop from. */
export function BarDialog({
  bar,
  open,
  playing,
  onPlay,
  onLoop,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const symbols = chordsOf([open.song.bars[bar]]).map(({ symbol }) => symbol);
  const [shown, setShown] = useState(symbols.at(0));
  const nameOf = (symbol: string): string => chordName(symbol, open.chordNames);
  const closing = (action: () => void) => () => {
    onClose();
    action();
  };
  return (
    <Dialog
      title={`${t('songs.bar')} ${bar + 1}${symbols.length === 1 ? ` · ${nameOf(symbols[0])}` : ''}`}
      onClose={onClose}
    >
      {symbols.length > 1 && (
        <RadioGroup aria-label={t('screens.Chords')}>
          {symbols.map(symbol => (
            <OptionButton
              key={symbol}
              grow
              label={nameOf(symbol)}
              checked={symbol === shown}
              onPress={() => setShown(symbol)}
            />
          ))}
        </RadioGroup>
      )}
      {shown && <GripChoice symbol={shown} open={open} silent={playing} />}
      <Wrap>
        <Button
          main
          grow
          icon="play"
          label={t('songs.playFromHere')}
          onPress={closing(onPlay)}
        />
        <Button
          grow
          icon="repeat"
          label={t('songs.loop.fromHere')}
          onPress={closing(onLoop)}
        />
      </Wrap>
    </Dialog>
  );
}
