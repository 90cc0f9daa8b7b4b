import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../widgets/EmptyState';

function Fault({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = navigation.getState()?.index
    ? { label: t('common.fault.goBack'), onPress: () => navigation.goBack() }
    : { label: t('common.tryAgain'), onPress: () => resetErrorBoundary() };
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.fault.title')}
      detail={t('common.fault.detail')}
      action={action}
    />
  );
}

/** A screen that throws shows a way back, and the tabs keep working. */
export function guardScreen({ children }: PropsWithChildren): ReactElement {
  return <ErrorBoundary FallbackComponent={Fault}>{children}</ErrorBoundary>;
}
