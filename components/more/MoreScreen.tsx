import type { ReactElement } from 'react';
import type { ScreenProps } from '../routes';
import { Menu } from '../../widgets/Menu';

export function MoreScreen({ navigation }: ScreenProps<'Menu'>): ReactElement {
  return (
    <Menu
      icons={{
        Chords: 'grid',
        Simulation: 'guitar-acoustic',
        Tools: 'toolbox-outline',
        Settings: 'cog-outline',
      }}
      onOpen={name => navigation.navigate(name)}
    />
  );
}
