import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useLivePart, useService } from '../../hooks/services';
import { clockTime, dateAndTime } from '../../formatters/time';
import type { Recording } from '../../model/records/tools';
import { Row } from '../../Primitives';
import { Recorder } from '../../services/recorder/Recorder';
import { TakeLibrary } from '../../services/recorder/TakeLibrary';
import { TakePlayer } from '../../services/recorder/TakePlayer';
import { Button } from '../../widgets/Button';
import { DeleteButton } from '../../widgets/DeleteButton';
import { ListRow } from '../../widgets/ListRow';
import { PlayButton } from '../../widgets/PlayButton';
import { useLanguage } from '../../hooks/useNames';
import { RenameDialog } from './RenameDialog';

const Tray = styled(Row)`
  padding: 8px 16px;
  background-color: ${({ theme }) => theme.panel};
`;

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
    <Tray>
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
    </Tray>
  );
}

export function TakeRow({
  take,
  open,
  onToggle,
}: {
  take: Recording;
  open: boolean;
  onToggle(): void;
}): ReactElement {
  const detail = `${clockTime(Math.max(1, Math.round(take.durationMs / 1000)))} · ${dateAndTime(take.createdAt, useLanguage())}`;
  return (
    <>
      <ListRow
        aria-expanded={open}
        highlighted={open}
        icon={open ? 'chevron-up' : 'chevron-down'}
        title={take.name}
        details={[detail]}
        onPress={onToggle}
      />
      {open && <TakeActions take={take} />}
    </>
  );
}
