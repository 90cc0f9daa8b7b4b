import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { Size } from '../../hooks/useSize';
import { Caption, Strong } from '../../Primitives';
import { Announcement } from '../../widgets/Announcement';
import { Icon } from '../../widgets/Icon';
import { LINE_HEIGHT } from './AdviceText';

const Middle = styled(Announcement)`
  position: absolute;
  align-items: center;
  justify-content: center;
  gap: 4px;
  padding: 0 16px;
`;

/** In the place of the dial and the line under it, above where the system's dialog opens. */
export function MicrophoneReason({ size }: { size: Size }): ReactElement {
  const { t } = useTranslation();
  const { width, height } = size;
  return (
    <Middle
      text={t('tuner.microphone.reason')}
      style={{ width, height: height + LINE_HEIGHT }}
    >
      <Icon name="microphone-outline" tone="accent" size={0.3 * height} />
      <Strong $centred>{t('tuner.microphone.reason')}</Strong>
      <Caption $centred>{t('tuner.microphone.promise')}</Caption>
    </Middle>
  );
}
