import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { byId } from '../../../content/byId';
import { RHYTHMS } from '../../../content/rhythmList';
import { Group, Heading } from '../../../Primitives';
import { Button } from '../../../widgets/Button';
import { Choice } from '../../../widgets/Choice';
import { Dialog } from '../../../widgets/Dialog';

const METERS = [...new Set(RHYTHMS.map(({ meter }) => meter))];

const Field = styled(Group)`
  flex: 1;
`;

const Chosen = styled(Button)`
  flex-direction: row-reverse;
  justify-content: space-between;
  gap: 0;
  border-width: 1px;
`;

export function StrumField({
  rhythmId,
  onChange,
}: {
  rhythmId: string;
  onChange(rhythmId: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const label = t('songs.text.strum');
  const rhythm = byId(RHYTHMS, rhythmId);
  return (
    <Field>
      <Heading>{label}</Heading>
      <Chosen
        tone="outline"
        icon="chevron-down"
        label={rhythm.name}
        aria-label={`${label}: ${rhythm.name}`}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Dialog title={label} onClose={() => setChoosing(false)}>
          {METERS.map(meter => (
            <Choice
              key={meter}
              label={meter}
              options={RHYTHMS.filter(each => each.meter === meter)}
              value={rhythm}
              nameOf={({ name }) => name}
              onChange={({ id }) => {
                setChoosing(false);
                onChange(id);
              }}
            />
          ))}
        </Dialog>
      )}
    </Field>
  );
}
