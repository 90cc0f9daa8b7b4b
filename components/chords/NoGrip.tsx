import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../widgets/EmptyState';

export function NoGrip({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="hand-back-right-outline"
      title={t('music.noGrip', { chord: name })}
      detail={t('chords.tryAnother')}
    />
  );
}
