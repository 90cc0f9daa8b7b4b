import type { ReactElement } from 'react';
import { Group, Heading, RadioGroup } from '../Primitives';
import { OptionButton } from './Button';

interface Props<Option> {
  label: string;
  options: readonly Option[];
  value: Option;
  nameOf(option: NoInfer<Option>): string;
  onChange(option: NoInfer<Option>): void;
}

export function Choice<Option>({
  label,
  options,
  value,
  nameOf,
  onChange,
}: Props<Option>): ReactElement {
  return (
    <Group>
      <Heading>{label}</Heading>
      <RadioGroup aria-label={label}>
        {options.map((option, i) => (
          <OptionButton
            key={i}
            grow
            label={nameOf(option)}
            checked={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </RadioGroup>
    </Group>
  );
}
