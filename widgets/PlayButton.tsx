import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from './Button';

interface Props extends Partial<ButtonProps> {
  playing: boolean;
  onPlay(): void;
  onStop(): void;
}

export function PlayButton({
  playing,
  label,
  onPlay,
  onStop,
  ...look
}: Props): ReactElement {
  const { t } = useTranslation();
  return playing ? (
    <Button
      {...look}
      filled
      icon="stop"
      label={t('common.stop')}
      onPress={() => onStop()}
    />
  ) : (
    <Button
      icon="play"
      {...look}
      label={label ?? t('common.play')}
      onPress={() => onPlay()}
    />
  );
}
