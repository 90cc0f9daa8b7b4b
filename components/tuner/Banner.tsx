import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { Wording } from '../../formatters/tunerWords';
import { useAppDispatch } from '../../hooks/store';
import type { Tone } from '../../Palettes';
import { Fill, Row } from '../../Primitives';
import { resetTicks } from '../../slices/tuning';
import { Button } from '../../widgets/Button';
import { Icon } from '../../widgets/Icon';
import { AdviceText, FittedWords, LINE_HEIGHT } from './AdviceText';

/** Tall enough for any advice, so the headstock never moves under the player's finger. */
export const Line = styled(Row)`
  min-height: ${LINE_HEIGHT}px;
  margin: 0 8px;
`;

export const Answer = styled(Button).attrs({ compact: true })`
  min-width: 64px;
  max-width: 96px;
  padding: 4px 6px;
`;

const Frame = styled(Row)<{ $tone: Tone }>`
  flex: 1;
  min-height: 58px;
  padding-left: 10px;
  border: 2px solid ${({ theme, $tone }) => theme[$tone]};
  border-radius: 4px;
`;

const End = styled(Answer)`
  align-self: stretch;
  max-width: 88px;
  border-width: 0;
  border-left-width: 2px;
  border-radius: 0;
`;

interface Props {
  detail?: string;
  warning: boolean;
}

/** Not a live region: only the tenth tick is announced, and not each return of the banner. */
export function Banner({ detail, warning }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Line>
      <Frame $tone="good">
        <Fill>
          <FittedWords
            wording={[t('tuner.allInTune'), detail]}
            tones={['good', warning ? 'waiting' : 'dim']}
            beside={120}
          />
        </Fill>
        <End
          tone="good"
          label={t('tuner.secondPass')}
          onPress={() => dispatch(resetTicks())}
        />
      </Frame>
    </Line>
  );
}

/** Takes the banner's place while any ticked string is marked. */
export function CheckBanner({ wording }: { wording: Wording }): ReactElement {
  return (
    <Line>
      <Frame $tone="waiting">
        <Icon name="alert" tone="waiting" />
        <AdviceText wording={wording} beside={52} />
      </Frame>
    </Line>
  );
}
