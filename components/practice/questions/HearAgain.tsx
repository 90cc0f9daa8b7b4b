import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { usePlayback } from '../../../hooks/usePlayback';
import { useSize } from '../../../hooks/useSize';
import type { Performance } from '../../../model/playback/performance';
import { Overlay, Strong } from '../../../Primitives';
import { Button } from '../../../widgets/Button';
import { Icon } from '../../../widgets/Icon';
import { Touchable } from '../../../widgets/Touchable';

const Space = styled(Touchable)`
  flex-grow: 2;
  min-height: 104px;
`;

const Middle = styled(Overlay)`
  width: 100%;
  height: 100%;
  gap: 8px;
`;

const Ring = styled.View<{ $size: number; $lit: boolean }>`
  align-items: center;
  justify-content: center;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border: 2px solid ${({ theme }) => theme.accent};
  border-radius: ${({ $size }) => $size / 2}px;
  background-color: ${({ theme, $lit }) => ($lit ? theme.accent : theme.page)};
`;

const LABEL_HEIGHT = 56;
const LARGEST_RING = 200;

/** Plays each new `sound` once, and again on request. A `large` one fills the page's spare room. */
export function HearAgain({
  sound,
  large,
}: {
  sound: Performance;
  large?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { play, playing } = usePlayback();
  const [space, measured] = useSize();
  useFocusEffect(
    useCallback(() => {
      const pause = setTimeout(() => play(sound), 200);
      return () => clearTimeout(pause);
    }, [play, sound]),
  );
  const label = t('practice.hearAgain');
  if (!large) {
    return (
      <Button icon="volume-high" label={label} onPress={() => play(sound)} />
    );
  }
  const size = space && Math.min(LARGEST_RING, space.height - LABEL_HEIGHT);
  return (
    <Space aria-label={label} {...measured} onPress={() => play(sound)}>
      {size !== null && (
        <Middle>
          <Ring $size={size} $lit={playing}>
            <Icon
              name="volume-high"
              size={0.55 * size}
              tone={playing ? 'page' : 'accent'}
            />
          </Ring>
          <Strong maxFontSizeMultiplier={1.3}>{label}</Strong>
        </Middle>
      )}
    </Space>
  );
}
