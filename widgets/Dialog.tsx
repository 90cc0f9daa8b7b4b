import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Modal,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useMoreBelow } from '../hooks/useMoreBelow';
import { Fill, Headline, Panel, Wrap } from '../Primitives';
import { Button } from './Button';
import { MoreBelow } from './Scrolling';

const Backdrop = styled.KeyboardAvoidingView`
  flex: 1;
  background-color: ${({ theme }) => theme.scrim};
`;

const Middle = styled(Fill)`
  align-items: center;
  justify-content: center;
  padding: 16px;
`;

const Card = styled(Panel)`
  flex-shrink: 1;
  width: 100%;
  max-width: 360px;
  gap: 16px;
  border: 1px solid ${({ theme }) => theme.outline};
`;

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  content: { gap: 16 },
});

interface Props {
  title: string;
  /** Without one, the dialog only closes. */
  confirm?: { label: string; destructive?: boolean; onPress(): void };
  onClose(): void;
}

/** Its buttons stay in view while the rest scrolls. */
export function Dialog({
  title,
  confirm,
  onClose,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { more, watchers } = useMoreBelow({});
  const { width, height } = useWindowDimensions();
  return (
    <Modal
      // On iOS a modal would otherwise turn a sideways screen upright.
      supportedOrientations={
        width > height ? ['portrait', 'landscape'] : undefined
      }
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Backdrop behavior="padding">
        <Middle style={{ marginTop: top, marginBottom: bottom }}>
          <Card>
            <View style={styles.shrinking}>
              <ScrollView
                contentContainerStyle={styles.content}
                keyboardShouldPersistTaps="handled"
                scrollEventThrottle={16}
                {...watchers}
              >
                <Headline role="heading" $centred>
                  {title}
                </Headline>
                {children}
              </ScrollView>
              {more && <MoreBelow />}
            </View>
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
        </Middle>
      </Backdrop>
    </Modal>
  );
}
