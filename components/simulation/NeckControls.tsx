import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { LAST_FRET, type NeckLayout } from '../../model/simulation/layout';
import { Fill, TOUCH_SIZE } from '../../Primitives';
import { Button, OptionButton } from '../../widgets/Button';

export const CONTROLS_HEIGHT = TOUCH_SIZE + 12;

/** It has a background so that Android keeps its touches from the strings behind it. */
const Line = styled.View<{ $mirrored: boolean }>`
  position: absolute;
  bottom: 6px;
  align-self: ${({ $mirrored }) => ($mirrored ? 'flex-end' : 'flex-start')};
  flex-direction: ${({ $mirrored }) => ($mirrored ? 'row-reverse' : 'row')};
  gap: 8px;
  padding: 0 8px;
  background-color: ${({ theme }) => theme.page};
`;

interface Props {
  layout: NeckLayout;
  width: number;
  mirrored: boolean;
  palmMute: boolean;
  onMove(firstFret: number): void;
  onLift(): void;
  onPalmMute(on: boolean): void;
  onMute(): void;
}

export function NeckControls({
  layout: { firstFret, fretCount },
  width,
  mirrored,
  palmMute,
  onMove,
  onLift,
  onPalmMute,
  onMute,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Line $mirrored={mirrored} style={{ minWidth: width }}>
      <Button
        iconOnly
        rapid
        tone="outline"
        icon={mirrored ? 'chevron-right' : 'chevron-left'}
        label={t('tools.simulation.lower')}
        disabled={firstFret === 1}
        onPress={() => onMove(firstFret - 1)}
      />
      <Button
        iconOnly
        rapid
        tone="outline"
        icon={mirrored ? 'chevron-left' : 'chevron-right'}
        label={t('tools.simulation.higher')}
        disabled={firstFret + fretCount > LAST_FRET}
        onPress={() => onMove(firstFret + 1)}
      />
      <Button
        iconOnly
        tone="outline"
        icon="eraser"
        label={t('tools.simulation.lift')}
        onPress={onLift}
      />
      <Fill />
      <OptionButton
        iconOnly
        rapid
        role="switch"
        icon="hand-back-right-outline"
        label={t('tools.simulation.palmMute')}
        checked={palmMute}
        onPress={() => onPalmMute(!palmMute)}
      />
      <Button
        iconOnly
        rapid
        icon="volume-off"
        label={t('tools.simulation.mute')}
        onPress={onMute}
      />
    </Line>
  );
}
