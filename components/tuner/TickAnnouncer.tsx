import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useLive, useService } from '../../hooks/services';
import { Caption } from '../../Primitives';
import { StringTuner } from '../../services/StringTuner';
import { Announcement } from '../../widgets/Announcement';

const Unseen = styled(Announcement)`
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
`;

/** Tells a screen reader of each tick as it lands. The banner stays silent when it returns. */
export function TickAnnouncer(): ReactElement {
  const { t } = useTranslation();
  const tick = useLive(useService(StringTuner).lastTick);
  const text = tick
    ? t(tick.finished ? 'advice.lastTickSpoken' : 'advice.tickSpoken', {
        string: tick.string + 1,
      })
    : '';
  return (
    <Unseen testID="spoken" text={text}>
      <Caption>{text}</Caption>
    </Unseen>
  );
}
