import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView, View } from 'react-native';
import styled from 'styled-components/native';
import { useHandler } from '../hooks/useLatest';
import { Fill } from '../Primitives';
import { Button } from './Button';
import { DeleteButton } from './DeleteButton';
import { Dialog } from './Dialog';
import { Screen } from './Screen';

const AboveKeyboard = styled.KeyboardAvoidingView`
  flex: 1;
`;

interface Props {
  changed: boolean;
  /** Returns false if the input was refused. */
  onSave(): boolean;
  /** In place of going back, once saved. */
  onClose?(): void;
  deletion?: { name: string; onDelete(): void };
}

/** An editor's frame: stays clear of the keyboard, closes once saved, and asks before dropping changes. */
export function FormScreen({
  changed,
  onSave,
  onClose,
  deletion,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const frame = useRef<View>(null);
  const scroll = useRef<ScrollView>(null);
  const [top, setTop] = useState(0);
  const [done, setDone] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(changed && !done, ({ data }) => setLeaving(data.action));
  const close = useHandler(onClose ?? (() => navigation.goBack()));
  useEffect(() => {
    if (done) {
      close();
    }
  }, [done, close]);

  return (
    <Fill
      ref={frame}
      onLayout={() => frame.current?.measureInWindow((_, y) => setTop(y))}
    >
      <AboveKeyboard behavior="padding" keyboardVerticalOffset={top}>
        <Screen
          scrollRef={scroll}
          foot={
            <Button
              main
              icon="check"
              label={t('common.save')}
              onPress={() =>
                onSave()
                  ? setDone(true)
                  : scroll.current?.scrollTo({ y: 0, animated: false })
              }
            />
          }
        >
          {children}
          {deletion && (
            <DeleteButton
              name={deletion.name}
              onDelete={() => {
                deletion.onDelete();
                setDone(true);
              }}
            />
          )}
        </Screen>
      </AboveKeyboard>
      {leaving && (
        <Dialog
          title={t('common.discardQuestion')}
          confirm={{
            label: t('common.discard'),
            destructive: true,
            onPress: () => navigation.dispatch(leaving),
          }}
          onClose={() => setLeaving(null)}
        />
      )}
    </Fill>
  );
}
