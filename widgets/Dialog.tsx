import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { Headline, Panel, Wrap } from '../Primitives';
import { Button } from './Button';

const Backdrop = styled.KeyboardAvoidingView`
  flex: 1;
  background-color: ${({ theme }) => theme.scrim};
`;

const Card = styled(Panel)`
  width: 100%;
  max-width: 360px;
  gap: 16px;
  border: 1px solid ${({ theme }) => theme.outline};
`;

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 16,
  },
});

interface Props {
  title: string;
  /** Without one, the dialog only closes. */
  confirm?: { label: string; destructive?: boolean; onPress(): void };
  onClose(): void;
}

export function Dialog({
  title,
  confirm,
  onClose,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Backdrop behavior="padding">
        <ScrollView
          contentContainerStyle={styles.middle}
          keyboardShouldPersistTaps="handled"
        >
          <Card>
            <Headline role="heading" $centred>
              {title}
            </Headline>
            {children}
            <Wrap>
              <Button
                grow
                tone="outline"
                label={t(confirm ? 'common.cancel' : 'common.close')}
                onPress={onClose}
              />
              {confirm && (
                <Button
                  grow
                  filled
                  tone={confirm.destructive ? 'bad' : 'accent'}
                  label={confirm.label}
                  onPress={confirm.onPress}
                />
              )}
            </Wrap>
          </Card>
        </ScrollView>
      </Backdrop>
    </Modal>
  );
}
