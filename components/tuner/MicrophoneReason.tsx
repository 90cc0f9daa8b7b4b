import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { Size } from '../../hooks/useSize';
import { Caption, Strong } from '../../Primitives';
import { Announcement } from '../../widgets/Announcement';
import { Icon } from '../../widgets/Icon';

const Middle = styled(Announcement)`
  position: absolute;
  align-items: center;
  justify-content: center;
  gap: 4px;
  padding: 0 16px;
`;

/** High on the screen, where the system's dialog does not cover it. */
export function MicrophoneReason({ size }: { size: Size }): ReactElement {
  const { t } = useTranslation();
  return (
    <Middle text={t('tuner.microphone.reason')} style={size}>
      <Icon name="microphone-outline" tone="accent" size={0.28 * size.height} />
      <Strong $centred>{t('tuner.microphone.reason')}</Strong>
      <Caption $centred>{t('tuner.microphone.promise')}</Caption>
    </Middle>
  );
}
