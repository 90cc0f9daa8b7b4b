import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { en } from '../locales/en';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Screen } from './Screen';

type Entry = keyof typeof en.menu;

interface Props<Name extends Entry> {
  /** The screens to list, in order. */
  icons: Record<Name, IconName>;
  onOpen(name: Name): void;
}

export function Menu<Name extends Entry>({
  icons,
  onOpen,
}: Props<Name>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen flush>
      {(Object.keys(icons) as Name[]).map(name => (
        <ListRow
          key={name}
          icon={icons[name]}
          title={t(`screens.${name as Entry}`)}
          details={[t(`menu.${name as Entry}`)]}
          onPress={() => onOpen(name)}
        />
      ))}
    </Screen>
  );
}
