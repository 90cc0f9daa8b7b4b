import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GestureResponderEvent } from 'react-native';
import styled from 'styled-components/native';
import { useService } from '../../hooks/services';
import type { StrokeLog } from '../../model/drills/StrokeLog';
import { Strong } from '../../Primitives';
import { Scheduler } from '../../services/sound/Scheduler';
import { Icon } from '../../widgets/Icon';

const Pad = styled.View<{ $down: boolean }>`
  flex-grow: 1;
  min-height: 120px;
  align-items: center;
  justify-content: center;
  border: 2px solid ${({ theme }) => theme.accent};
  border-radius: 4px;
  background-color: ${({ theme, $down }) => ($down ? theme.accent : theme.panel)};
`;

/** Logs the moment that each finger lands while a performance runs. */
export function TapPad({ log }: { log: StrokeLog }): ReactElement {
  const { t } = useTranslation();
  const scheduler = useService(Scheduler);
  const [down, setDown] = useState(false);

  function land({ nativeEvent }: GestureResponderEvent): void {
    const elapsed = scheduler.elapsed();
    if (elapsed !== null) {
      const landed = nativeEvent.timestamp / 1000;
      log.synchronise(landed, elapsed);
      log.add(landed);
    }
    setDown(true);
  }

  return (
    <Pad
      accessible
      role="button"
      aria-label={t('practice.tapHere')}
      $down={down}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderStart={land}
      onResponderEnd={() => setDown(false)}
      onResponderTerminate={() => setDown(false)}
    >
      <Icon name="gesture-tap" tone={down ? 'page' : 'accent'} size={72} />
      <Strong $tone={down ? 'page' : 'text'} selectable={false}>
        {t('practice.tapHere')}
      </Strong>
    </Pad>
  );
}
