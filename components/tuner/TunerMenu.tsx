import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useAppDispatch, useSetting } from '../../hooks/store';
import {
  Body,
  CONTENT_WIDTH,
  Caption,
  Fill,
  TOUCH_SIZE,
} from '../../Primitives';
import { resetTicks } from '../../slices/tuning';
import { Button } from '../../widgets/Button';
import { Icon } from '../../widgets/Icon';
import { Touchable } from '../../widgets/Touchable';

const MENU_WIDTH = 360;
const ICONS = {
  follow: 'ear-hearing',
  trace: 'chart-line-variant',
  chromatic: 'piano',
  reset: 'restore',
} as const;

const Backdrop = styled(Touchable)`
  flex: 1;
  background-color: ${({ theme }) => theme.scrim};
`;

const Sheet = styled.ScrollView`
  position: absolute;
  max-height: 75%;
  border: 1px solid ${({ theme }) => theme.outline};
  border-radius: 4px;
  background-color: ${({ theme }) => theme.panel};
`;

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 16px;
  min-height: 68px;
  padding: 8px 16px;
`;

interface ToolProps {
  name: keyof typeof ICONS;
  /** Only a switch has it. */
  on?: boolean;
  onPress(): void;
}

function Tool({ name, on, onPress }: ToolProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`tuner.tools.${name}`);
  const detail = t(`tuner.tools.${name}Detail`);
  return (
    <Line
      role={on === undefined ? 'button' : 'switch'}
      aria-checked={on}
      aria-label={label}
      accessibilityHint={detail}
      onPress={onPress}
    >
      <Icon name={ICONS[name]} tone="accent" />
      <Fill>
        <Body>{label}</Body>
        <Caption>{detail}</Caption>
      </Fill>
      {on !== undefined && (
        <Icon
          name={on ? 'toggle-switch' : 'toggle-switch-off-outline'}
          tone={on ? 'accent' : 'dim'}
          size={44}
        />
      )}
    </Line>
  );
}

function Tools({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [follow, setFollow] = useSetting('followPluck');
  const [trace, setTrace] = useSetting('pitchTrace');
  const app = useSafeAreaFrame();
  const width = Math.min(MENU_WIDTH, app.width - 16);
  const contentEnd = (app.width + Math.min(app.width, CONTENT_WIDTH)) / 2;
  const underButton = {
    top: app.y + useSafeAreaInsets().top + TOUCH_SIZE,
    left: app.x + contentEnd - 8 - width,
    width,
  };
  // The menu goes at once, since what it starts may draw a whole screen.
  const closeAnd = (act: () => void) => (): void => {
    onClose();
    setTimeout(act);
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('tuner.tools.menu')}
      onRequestClose={onClose}
    >
      <Backdrop aria-label={t('common.close')} onPress={onClose} />
      <Sheet style={underButton}>
        <Tool
          name="follow"
          on={follow}
          onPress={closeAnd(() => setFollow(!follow))}
        />
        <Tool
          name="trace"
          on={trace}
          onPress={closeAnd(() => setTrace(!trace))}
        />
        <Tool
          name="chromatic"
          onPress={closeAnd(() => navigation.navigate('Chromatic'))}
        />
        <Tool name="reset" onPress={closeAnd(() => dispatch(resetTicks()))} />
      </Sheet>
    </Modal>
  );
}

export const TunerMenu = memo(() => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        bare
        iconOnly
        icon="dots-vertical"
        label={t('tuner.tools.menu')}
        onPress={() => setOpen(true)}
      />
      {open && <Tools onClose={() => setOpen(false)} />}
    </>
  );
});
