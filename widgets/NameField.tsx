import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { NAME_LIMIT, checkName } from '../model/records/text';
import { TextField } from './TextField';

export function NameField(
  props: TextInputProps & { value: string },
): ReactElement {
  const { t } = useTranslation();
  const { problem } = checkName(props.value);
  return (
    <TextField
      label={t('common.name')}
      error={
        problem && t(`common.nameProblem.${problem}`, { limit: NAME_LIMIT })
      }
      {...props}
    />
  );
}
