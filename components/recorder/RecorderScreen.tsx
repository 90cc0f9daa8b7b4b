import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLive, useServices } from '../../hooks/services';
import { TAKE_MINUTES } from '../../model/records/tools';
import { Column } from '../../Primitives';
import { Recorder } from '../../services/recorder/Recorder';
import { TakeLibrary } from '../../services/recorder/TakeLibrary';
import { MessageBox } from '../../widgets/MessageBox';
import { MicrophoneHelp } from '../../widgets/MicrophoneHelp';
import { Foot } from '../../widgets/Screen';
import type { ScreenProps } from '../routes';
import { RecordControls } from './RecordControls';
import { TakeList } from './TakeList';

export function RecorderScreen({
  route,
}: ScreenProps<'Recorder'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const library = services.get(TakeLibrary);
  const recorder = services.get(Recorder);
  const message = useLive(library.message);
  const problem = useLive(recorder.microphoneProblem);

  const nameOf = useCallback(
    (number: number) => t('recorder.take', { number }),
    [t],
  );
  useFocusEffect(useCallback(() => library.show(nameOf), [library, nameOf]));
  useFocusEffect(
    useCallback(() => () => recorder.microphoneProblem.set(null), [recorder]),
  );
  const record = (): unknown => recorder.start(nameOf);

  return (
    <Column>
      <TakeList />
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
            title={t(`recorder.messages.${message}`, { minutes: TAKE_MINUTES })}
            onClose={() => library.tell(null)}
          />
        )}
        <RecordControls suggestedBeat={route.params} onRecord={record} />
      </Foot>
    </Column>
  );
}
