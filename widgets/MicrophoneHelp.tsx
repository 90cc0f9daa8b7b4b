import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MicrophoneProblem } from '../model/audio/listeningStatus';
import { Wrap } from '../Primitives';
import { Button } from './Button';
import { MessageBox } from './MessageBox';

interface Props {
  problem: MicrophoneProblem;
  /** What the player can do without the microphone. */
  meanwhile?: string;
  onOpenSettings(): void;
  onRetry(): void;
}

export function MicrophoneHelp({
  problem,
  meanwhile,
  onOpenSettings,
  onRetry,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageBox
      tone="waiting"
      icon="microphone-off"
      title={t(`common.microphone.${problem}.title`)}
      detail={`${t(`common.microphone.${problem}.detail`)} ${meanwhile ?? ''}`.trim()}
    >
      <Wrap>
        {(problem === 'denied' || problem === 'absent') && (
          <Button
            grow
            label={t('common.microphone.openSettings')}
            onPress={onOpenSettings}
          />
        )}
        {problem !== 'denied' && (
          <Button grow label={t('common.tryAgain')} onPress={onRetry} />
        )}
      </Wrap>
    </MessageBox>
  );
}
