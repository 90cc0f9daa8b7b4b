import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Fingering } from '../model/theory/neck';
import { Body, Caption, Centred } from '../Primitives';
import { ChordDiagram } from './ChordDiagram';
import { Dialog } from './Dialog';

interface Props {
  name: string;
  /** A player's own tuning may have none. */
  fingering: Fingering | undefined;
  caption: string;
  onPlay(): void;
  onClose(): void;
}

export function ChordDialog({
  caption,
  onClose,
  fingering,
  ...diagram
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={diagram.name} onClose={onClose}>
      <Centred>
        {fingering ? (
          <ChordDiagram {...diagram} fingering={fingering} width={200} />
        ) : (
          <Body $centred>{t('music.noGrip', { chord: diagram.name })}</Body>
        )}
        <Caption $centred>{caption}</Caption>
      </Centred>
    </Dialog>
  );
}
