import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useLivePart, useService } from '../../hooks/services';
import { clockTime, dateAndTime } from '../../formatters/time';
import type { Recording } from '../../model/records/tools';
import { Group, Row } from '../../Primitives';
import { Recorder } from '../../services/recorder/Recorder';
import { TakeLibrary } from '../../services/recorder/TakeLibrary';
import { TakePlayer } from '../../services/recorder/TakePlayer';
import { Button } from '../../widgets/Button';
import { DeleteButton } from '../../widgets/DeleteButton';
import { ListRow } from '../../widgets/ListRow';
import { NumberSlider } from '../../widgets/NumberSlider';
import { PlayButton } from '../../widgets/PlayButton';
import { useLanguage } from '../../hooks/useNames';
import { RenameDialog } from './RenameDialog';

const Tray = styled(Group)`
  padding: 8px 16px 16px;
  background-color: ${({ theme }) => theme.panel};
`;

const secondsOf = (take: Recording): number =>
  Math.max(1, Math.round(take.durationMs / 1000));

function Position({ take }: { take: Recording }): ReactElement {
  const { t } = useTranslation();
  const player = useService(TakePlayer);
  const seconds = useLivePart(player.place, place =>
    place?.id === take.id ? Math.floor(place.seconds) : 0,
  );
  return (
    <NumberSlider
      label={t('recorder.position')}
      valueText={`${clockTime(seconds)} / ${clockTime(secondsOf(take))}`}
      value={seconds}
      range={{ min: 0, max: secondsOf(take) }}
      onChange={next => player.seek(take, next)}
    />
  );
}

function TakeActions({ take }: { take: Recording }): ReactElement {
  const { t } = useTranslation();
  const library = useService(TakeLibrary);
  const player = useService(TakePlayer);
  const playing = useLivePart(player.playingId, id => id === take.id);
  const recording = useLivePart(
    useService(Recorder).progress,
    now => now !== null,
  );
  const [renaming, setRenaming] = useState(false);
  const { name } = take;

  function remove(): void {
    player.stop();
    library.remove(take);
  }

  return (
    <Row>
      <PlayButton
        grow
        iconOnly
        disabled={recording}
        label={t('recorder.play', { name })}
        playing={playing}
        onPlay={() => player.play(take)}
        onStop={() => player.stop()}
      />
      <Button
        grow
        iconOnly
        icon="pencil-outline"
        label={t('recorder.rename', { name })}
        onPress={() => setRenaming(true)}
      />
      <Button
        grow
        iconOnly
        disabled={recording}
        icon="share-variant-outline"
        label={t('recorder.share', { name })}
        onPress={() => library.share(take)}
      />
      <DeleteButton grow iconOnly name={name} onDelete={remove} />
      {renaming && (
        <RenameDialog take={take} onClose={() => setRenaming(false)} />
      )}
    </Row>
  );
}

interface Props {
  take: Recording;
  open: boolean;
  onOpen(id: string | null): void;
}

export const TakeRow = memo(({ take, open, onOpen }: Props) => (
  <>
    <ListRow
      aria-expanded={open}
      highlighted={open}
      icon={open ? 'chevron-up' : 'chevron-down'}
      title={take.name}
      details={[
        `${clockTime(secondsOf(take))} · ${dateAndTime(take.createdAt, useLanguage())}`,
      ]}
      onPress={() => onOpen(open ? null : take.id)}
    />
    {open && (
      <Tray>
        <Position take={take} />
        <TakeActions take={take} />
      </Tray>
    )}
  </>
));
