import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { distance } from '../../formatters/tunerWords';
import { useLivePart } from '../../hooks/services';
import { useNames } from '../../hooks/useNames';
import type { Readout } from '../../model/tuner/Needle';
import { Caption } from '../../Primitives';
import type { Live } from '../../services/Live';
import { Announcement } from '../../widgets/Announcement';

const Unseen = styled(Announcement)`
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
`;

export function SpokenOnly({
  text,
  testID,
}: {
  text: string;
  testID: string;
}): ReactElement {
  return (
    <Unseen testID={testID} text={text}>
      <Caption>{text}</Caption>
    </Unseen>
  );
}

/** Tells a screen reader the note and its distance, once for each pluck. */
export function ReadingAnnouncer({
  readout,
}: {
  readout: Live<Readout | null>;
}): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const call = useLivePart(readout, shown => shown?.call ?? null);
  const text = call
    ? t('advice.readingSpoken', {
        note: names.pitch(call.targetMidi),
        distance: distance(call.cents, t),
      })
    : '';
  return <SpokenOnly testID="spokenReading" text={text} />;
}
