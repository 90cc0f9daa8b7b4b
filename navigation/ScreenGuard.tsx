import { useNavigation } from '@react-navigation/native';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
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

/** Lets the header and the transition answer the tap while the screen's body renders. */
function AfterFirstPaint({ children }: PropsWithChildren): ReactNode {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setPainted(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return painted && children;
}

/** A screen that throws shows a way back, and the tabs keep working. */
export function guardScreen({
  route,
  children,
}: PropsWithChildren<{ route: { name: string } }>): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={Fault}>
      {route.name === 'Tuner' ? (
        children
      ) : (
        <AfterFirstPaint>{children}</AfterFirstPaint>
      )}
    </ErrorBoundary>
  );
}
