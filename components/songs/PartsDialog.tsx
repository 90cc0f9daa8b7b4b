import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PARTS, type Parts } from '../../model/records/songs';
import { Caption, Group } from '../../Primitives';
import { OptionButton } from '../../widgets/Button';
import { Dialog } from '../../widgets/Dialog';

interface Props {
  parts: Parts;
  onChange(parts: Parts): void;
  onClose(): void;
}

export function PartsDialog({ parts, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const title = t('songs.parts.title');
  return (
    <Dialog title={title} onClose={onClose}>
      <Group role="radiogroup" collapsable={false} aria-label={title}>
        {PARTS.map(each => (
          <OptionButton
            key={each}
            label={t(`songs.parts.${each}`)}
            checked={each === parts}
            onPress={() => {
              onChange(each);
              onClose();
            }}
          />
        ))}
      </Group>
      <Caption $centred>{t('songs.parts.hint')}</Caption>
    </Dialog>
  );
}
