import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Body } from '../Primitives';
import { Button, type ButtonProps } from './Button';
import { Dialog } from './Dialog';

interface Props extends Pick<ButtonProps, 'iconOnly' | 'grow'> {
  /** What would be deleted. */
  name: string;
  onDelete(): void;
}

/** Deletes only after asking. */
export function DeleteButton({ name, onDelete, ...look }: Props): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const confirm = (): void => {
    setAsking(false);
    onDelete();
  };
  return (
    <>
      <Button
        {...look}
        tone="bad"
        icon="delete-outline"
        label={t('common.delete')}
        aria-label={t('common.deleteNamed', { name })}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title={t('common.deleteQuestion')}
          confirm={{
            label: t('common.deleteConfirm'),
            destructive: true,
            onPress: confirm,
          }}
          onClose={() => setAsking(false)}
        >
          <Body $centred>{t('common.deleteWarning', { name })}</Body>
        </Dialog>
      )}
    </>
  );
}
