import { useNavigation } from '@react-navigation/native';
import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Headline, TOUCH_SIZE } from '../Primitives';
import { Button } from '../widgets/Button';

const Bar = styled.View`
  flex-direction: row;
  align-items: center;
  padding: 0 4px;
  background-color: ${({ theme }) => theme.panel};
`;

const Side = styled.View`
  justify-content: center;
  width: ${TOUCH_SIZE}px;
  height: 52px;
`;

const Name = styled(Headline)`
  flex: 1;
  text-align: center;
`;

const Header = memo(
  ({ title, canGoBack }: { title?: string; canGoBack: boolean }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    return (
      <Bar style={{ paddingTop: useSafeAreaInsets().top }}>
        <Side>
          {canGoBack && (
            <Button
              bare
              iconOnly
              icon="arrow-left"
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          )}
        </Side>
        <Name role="heading" aria-level={1} maxFontSizeMultiplier={1.3}>
          {title}
        </Name>
        <Side />
      </Bar>
    );
  },
);

export function renderHeader({
  options,
  back,
}: NativeStackHeaderProps): ReactElement {
  return <Header title={options.title} canGoBack={Boolean(back)} />;
}
