import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useService } from '../../hooks/services';
import { useAppDispatch } from '../../hooks/store';
import { BACKUP_MEGABYTES, type Backup } from '../../model/records/backupFile';
import { LIST_LIMITS } from '../../model/records/limits';
import { Body, Caption, Group } from '../../Primitives';
import { Backups, type BackupProblem } from '../../services/Backups';
import { noticeShown } from '../../slices/notice';
import { Button } from '../../widgets/Button';
import { Dialog } from '../../widgets/Dialog';
import { RestoreDialog } from './RestoreDialog';

export function BackupControls(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const backups = useService(Backups);
  const [chosen, setChosen] = useState<Backup | null>(null);
  const [refusal, setRefusal] = useState<{
    title: string;
    cause: string;
  } | null>(null);
  const causeOf = (problem: BackupProblem): string =>
    t(`settings.backup.problems.${problem}`, { megabytes: BACKUP_MEGABYTES });

  async function save(): Promise<void> {
    const problem = await backups.save();
    if (problem) {
      setRefusal({
        title: t('settings.backup.notSaved'),
        cause: causeOf(problem),
      });
    }
  }

  async function choose(): Promise<void> {
    const { value, problem } = await backups.choose();
    if (value) {
      setChosen(value);
    } else if (problem !== 'cancelled') {
      setRefusal({
        title: t('settings.backup.notRestored'),
        cause: causeOf(problem),
      });
    }
  }

  function restore(backup: Backup): void {
    const full = backups.restore(backup);
    if (full) {
      dispatch(
        noticeShown('backupTooLong', {
          list: t(`settings.backup.lists.${full}`),
          limit: LIST_LIMITS[full],
        }),
      );
    } else {
      dispatch(noticeShown('backupRestored'));
    }
    setChosen(null);
  }

  return (
    <Group>
      <Caption>{t('settings.backup.detail')}</Caption>
      <Button
        icon="tray-arrow-up"
        label={t('settings.backup.save')}
        onPress={save}
      />
      <Button
        icon="tray-arrow-down"
        label={t('settings.backup.restore')}
        onPress={choose}
      />
      {chosen && (
        <RestoreDialog
          backup={chosen}
          onRestore={() => restore(chosen)}
          onClose={() => setChosen(null)}
        />
      )}
      {refusal && (
        <Dialog title={refusal.title} onClose={() => setRefusal(null)}>
          <Body $centred>{refusal.cause}</Body>
        </Dialog>
      )}
    </Group>
  );
}
