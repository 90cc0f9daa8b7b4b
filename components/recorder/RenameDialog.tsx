import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/store';
import { checkName } from '../../model/records/text';
import type { Recording } from '../../model/records/tools';
import { recordings } from '../../slices/lists';
import { Dialog } from '../../widgets/Dialog';
import { NameField } from '../../widgets/NameField';

export function RenameDialog({
  take,
  onClose,
}: {
  take: Recording;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState(take.name);

  function save(): void {
    const { value: name } = checkName(typed);
    if (name) {
      dispatch(recordings.saved({ ...take, name }));
      onClose();
    }
  }

  return (
    <Dialog
      title={t('recorder.renameTitle')}
      confirm={{ label: t('common.save'), onPress: save }}
      onClose={onClose}
    >
      <NameField
        autoFocus
        selectTextOnFocus
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
    </Dialog>
  );
}
