import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import type { Tone } from '../Palettes';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Decoration only: whatever holds it carries the name. */
export function Icon({ name, tone = 'text', size = 28 }: Props): ReactElement {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={useTheme()[tone]}
    />
  );
}
