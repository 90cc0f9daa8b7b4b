import { memo } from 'react';
import styled from 'styled-components/native';
import { useLivePart } from '../../hooks/services';
import { useNames } from '../../hooks/useNames';
import { pitchClass } from '../../model/theory/pitch';
import { spellPlainly } from '../../model/theory/spelling';
import type { Readout } from '../../model/tuner/Needle';
import { Fill, Lettering } from '../../Primitives';
import type { Live } from '../../services/Live';

const SHARPS = [1, 3, null, 6, 8, 10];
const NATURALS = [0, 2, 4, 5, 7, 9, 11];

const Keyboard = styled.View`
  margin: 0 12px;
`;

/** The sharps sit half a key in. */
const Keys = styled.View<{ $inset: boolean }>`
  flex-direction: row;
  padding: 0 ${({ $inset }) => ($inset ? 50 / NATURALS.length : 0)}%;
`;

const Pill = styled.View<{ $lit: boolean }>`
  flex: 1;
  justify-content: center;
  height: 34px;
  border-radius: 17px;
  background-color: ${({ theme, $lit }) => ($lit ? theme.accent : theme.page)};
`;

const Key = memo(({ name, lit }: { name: string; lit: boolean }) => (
  <Pill $lit={lit}>
    <Lettering $size={name.length > 3 ? 17 : 20} $tone={lit ? 'page' : 'dim'}>
      {name}
    </Lettering>
  </Pill>
));

/** The twelve notes as on a keyboard, with the one being heard lit. */
export const NoteKeys = memo(
  ({ readout }: { readout: Live<Readout | null> }) => {
    const names = useNames();
    const heard = useLivePart(
      readout,
      now => now && pitchClass(now.targetMidi),
    );
    return (
      <Keyboard aria-hidden>
        {[SHARPS, NATURALS].map(row => (
          <Keys key={row.length} $inset={row === SHARPS}>
            {row.map(note =>
              note === null ? (
                <Fill key={note} />
              ) : (
                <Key
                  key={note}
                  name={names.note(spellPlainly(note))}
                  lit={note === heard}
                />
              ),
            )}
          </Keys>
        ))}
      </Keyboard>
    );
  },
);
