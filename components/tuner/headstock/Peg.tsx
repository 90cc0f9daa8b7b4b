import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useLivePart } from '../../../hooks/services';
import type { Advice } from '../../../model/tuner/advice';
import type { Tone } from '../../../Palettes';
import { Lettering } from '../../../Primitives';
import type { Live } from '../../../services/Live';
import { Icon } from '../../../widgets/Icon';
import { Touchable } from '../../../widgets/Touchable';
import type { HeadstockGeometry } from './geometry';
import { SHAFT_LENGTH } from './HeadstockDrawing';
import { TurnArrow } from './TurnArrow';

const Place = styled(Touchable)<{ $side: number }>`
  position: absolute;
  flex-direction: ${({ $side }) => ($side > 0 ? 'row' : 'row-reverse')};
  align-items: center;
  gap: 3px;
`;

const Knob = styled.View<{ $tone: Tone; $filled: boolean }>`
  justify-content: center;
  border-radius: 40px;
  border: 2px solid ${({ theme, $tone }) => theme[$tone]};
  background-color: ${({ theme, $tone, $filled }) => ($filled ? theme[$tone] : theme.page)};
`;

const Aside = styled.View`
  align-items: center;
  min-width: 20px;
`;

interface Props {
  head: HeadstockGeometry;
  string: number;
  note: string;
  tuned: boolean;
  selected: boolean;
  advice: Live<Advice>;
  onPress(string: number): void;
}

export const Peg = memo(
  ({ head, string, note, tuned, selected, advice, onPress }: Props) => {
    const { t } = useTranslation();
    const turn = useLivePart(advice, now => (selected ? now.turn : undefined));
    const { scale, rowHeight, width } = head;
    const { side, y, edge } = head.pegs[string];
    const inner = width / 2 + edge + SHAFT_LENGTH;
    const idleTone = tuned ? 'good' : 'outline';

    return (
      <Place
        $side={side}
        style={{
          top: y - rowHeight / 2,
          height: rowHeight,
          width: width - inner,
          [side > 0 ? 'left' : 'right']: inner,
        }}
        aria-label={t(tuned ? 'tuner.pegTuned' : 'tuner.peg', {
          string: string + 1,
          note,
        })}
        // Phones read the first; the web allows a button only the second.
        accessibilityState={{ selected }}
        aria-current={selected}
        onPress={() => onPress(string)}
      >
        <Knob
          $tone={selected ? 'accent' : idleTone}
          $filled={selected}
          style={{ width: 54 * scale, height: 36 * scale }}
        >
          <Lettering
            $size={(note.length > 3 ? 15 : 19) * scale}
            $tone={selected ? 'page' : 'text'}
          >
            {note}
          </Lettering>
        </Knob>
        <Aside>
          {turn ? (
            <TurnArrow turn={turn} scale={scale} />
          ) : (
            <Lettering $size={16 * scale} $tone="dim">
              {string + 1}
            </Lettering>
          )}
        </Aside>
        {tuned && !turn && (
          <Icon name="check-bold" tone="good" size={24 * scale} />
        )}
      </Place>
    );
  },
);
