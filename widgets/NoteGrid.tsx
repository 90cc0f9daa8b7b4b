import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { sequence } from '../model/range';
import {
  spellPlainly,
  spellTonic,
  type Key,
  type Spelling,
} from '../model/theory/spelling';
import { Group, Heading, RadioGroup } from '../Primitives';
import { OptionButton } from './Button';
import { useNames } from '../hooks/useNames';

const Note = styled(OptionButton)`
  width: 21%;
  padding: 0;
`;

interface Props {
  label: string;
  value: number;
  spell?(pitch: number): Spelling;
  onChange(pitch: number): void;
}

export function NoteGrid({
  label,
  value,
  spell = spellPlainly,
  onChange,
}: Props): ReactElement {
  const names = useNames();
  return (
    <Group>
      <Heading>{label}</Heading>
      <RadioGroup aria-label={label}>
        {sequence(12).map(pitch => (
          <Note
            key={pitch}
            grow
            label={names.note(spell(pitch))}
            checked={pitch === value}
            onPress={() => onChange(pitch)}
          />
        ))}
      </RadioGroup>
    </Group>
  );
}

export function KeyGrid({
  label,
  value,
  onChange,
}: {
  label: string;
  value: Key;
  onChange(key: Key): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Group>
      <NoteGrid
        label={label}
        value={value.tonic}
        spell={tonic => spellTonic({ ...value, tonic })}
        onChange={tonic => onChange({ ...value, tonic })}
      />
      <RadioGroup aria-label={t('music.type')}>
        {[false, true].map(minor => (
          <OptionButton
            key={String(minor)}
            grow
            label={t(minor ? 'music.types.m.name' : 'music.types.major.name')}
            checked={minor === value.minor}
            onPress={() => onChange({ ...value, minor })}
          />
        ))}
      </RadioGroup>
    </Group>
  );
}
