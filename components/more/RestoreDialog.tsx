import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dateAndTime } from '../../formatters/time';
import { useLanguage } from '../../hooks/useNames';
import type { Backup } from '../../model/records/backupFile';
import { RESTORED_LISTS } from '../../model/records/restore';
import { Caption, Fill, Group, Row, Strong } from '../../Primitives';
import { Dialog } from '../../widgets/Dialog';

interface Props {
  backup: Backup;
  onRestore(): void;
  onClose(): void;
}

export function RestoreDialog({
  backup,
  onRestore,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { savedAt, records, intact } = backup;
  const held = RESTORED_LISTS.filter(name => records[name].length > 0);
  return (
    <Dialog
      title={t('settings.backup.question')}
      confirm={{ label: t('settings.backup.confirm'), onPress: onRestore }}
      onClose={onClose}
    >
      <Caption $centred>
        {t('settings.backup.savedAt', {
          date: dateAndTime(savedAt, useLanguage()),
        })}
      </Caption>
      <Group>
        {held.map(name => (
          <Row key={name} accessible>
            <Fill>
              <Caption $tone="text">
                {t(`settings.backup.lists.${name}`)}
              </Caption>
            </Fill>
            <Strong>{records[name].length}</Strong>
          </Row>
        ))}
        {held.length === 0 && (
          <Caption $tone="text">{t('settings.backup.onlySettings')}</Caption>
        )}
      </Group>
      {!intact && (
        <Caption $tone="waiting">{t('settings.backup.partlyDamaged')}</Caption>
      )}
      <Caption>{t('settings.backup.effect')}</Caption>
    </Dialog>
  );
}
