import { useNavigation } from '@react-navigation/native';
import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Headline, TOUCH_SIZE } from '../Primitives';
import { Button } from '../widgets/Button';
import { SteppedBand } from '../widgets/Motif';

const Bar = styled.View`
  flex-direction: row;
  align-items: center;
  background-color: ${({ theme }) => theme.panel};
`;

const Side = styled.View`
  flex-direction: row;
  align-items: center;
  min-width: ${TOUCH_SIZE}px;
  height: ${TOUCH_SIZE}px;
  margin: 0 4px;
`;

/** In characters. A longer title is set smaller, so that two lines fit the bar. */
const SHORT_TITLE = 16;

const Name = styled(Headline)<{ $long: boolean }>`
  flex: 1;
  font-size: ${({ $long }) => ($long ? 20 : 24)}px;
  text-align: center;
`;

const Header = memo(
  ({
    title = '',
    canGoBack,
    actions,
  }: {
    title?: string;
    canGoBack: boolean;
    actions: ReactNode;
  }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const { top, left, right } = useSafeAreaInsets();
    return (
      <>
        <Bar
          style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
        >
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
          <Name
            $long={title.length > SHORT_TITLE || Boolean(actions)}
            numberOfLines={2}
            role="heading"
            aria-level={1}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Name>
          <Side>{actions}</Side>
        </Bar>
        <SteppedBand />
      </>
    );
  },
);

export function renderHeader({
  options,
  back,
}: NativeStackHeaderProps): ReactElement {
  const canGoBack = Boolean(back);
  return (
    <Header
      title={options.title}
      canGoBack={canGoBack}
      actions={options.headerRight?.({ canGoBack })}
    />
  );
}
