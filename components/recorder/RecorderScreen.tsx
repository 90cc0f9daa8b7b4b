import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLive, useServices } from '../../hooks/services';
import { useAppSelector } from '../../hooks/store';
import { useServiceWhileInFront } from '../../hooks/useServiceWhileInFront';
import { Caption, Column, Fill, Inset } from '../../Primitives';
import { LIMIT_MINUTES, Recorder } from '../../services/recorder/Recorder';
import { TakeLibrary } from '../../services/recorder/TakeLibrary';
import { TakePlayer } from '../../services/recorder/TakePlayer';
import { EmptyState } from '../../widgets/EmptyState';
import { MessageBox } from '../../widgets/MessageBox';
import { MicrophoneHelp } from '../../widgets/MicrophoneHelp';
import { Foot } from '../../widgets/Screen';
import { RecordControls } from './RecordControls';
import { TakeRow } from './TakeRow';

export function RecorderScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const library = services.get(TakeLibrary);
  const recorder = useServiceWhileInFront(Recorder);
  const player = useServiceWhileInFront(TakePlayer);
  const message = useLive(library.message);
  const problem = useLive(recorder.microphoneProblem);
  const stored = useAppSelector(state => state.recordings);
  const takes = useMemo(
    () => [...stored].sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1)),
    [stored],
  );
  const [openId, setOpenId] = useState<string | null>(null);
  // A hidden list has no height, and would mount every row.
  const inFront = useIsFocused();

  const nameOf = useCallback(
    (number: number) => t('recorder.take', { number }),
    [t],
  );
  useFocusEffect(
    useCallback(() => {
      library.rescue(nameOf);
    }, [library, nameOf]),
  );
  const record = (): unknown => recorder.start(nameOf);

  function toggle(id: string): void {
    player.stop();
    setOpenId(id === openId ? null : id);
  }

  return (
    <Column>
      <Fill>
        {inFront && (
          <FlashList
            data={takes}
            keyExtractor={take => take.id}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item }) => (
              <TakeRow
                take={item}
                open={item.id === openId}
                onToggle={() => toggle(item.id)}
              />
            )}
            ListHeaderComponent={
              <Inset>
                <Caption $centred>{t('recorder.private')}</Caption>
              </Inset>
            }
            ListEmptyComponent={
              <EmptyState
                icon="microphone-outline"
                title={t('recorder.empty')}
                detail={t('recorder.emptyDetail', { minutes: LIMIT_MINUTES })}
              />
            }
          />
        )}
      </Fill>
      <Foot>
        {problem && (
          <MicrophoneHelp
            problem={problem}
            onOpenSettings={() => services.ports.system.openSettings()}
            onRetry={record}
          />
        )}
        {message && (
          <MessageBox
            tone="waiting"
            title={t(`recorder.messages.${message}`, {
              minutes: LIMIT_MINUTES,
            })}
          />
        )}
        <RecordControls recorder={recorder} onRecord={record} />
      </Foot>
    </Column>
  );
}
