import type { ReactElement } from 'react';
import type { Fingering } from '../model/theory/neck';
import { Caption, Centred } from '../Primitives';
import { ChordDiagram } from './ChordDiagram';
import { Dialog } from './Dialog';

interface Props {
  name: string;
  fingering: Fingering;
  caption: string;
  onPlay(): void;
  onClose(): void;
}

export function ChordDialog({
  caption,
  onClose,
  ...diagram
}: Props): ReactElement {
  return (
    <Dialog title={diagram.name} onClose={onClose}>
      <Centred>
        <ChordDiagram {...diagram} width={200} />
        <Caption $centred>{caption}</Caption>
      </Centred>
    </Dialog>
  );
}
