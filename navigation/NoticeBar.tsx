import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import { noticeDismissed } from '../slices/notice';
import { MessageBox } from '../widgets/MessageBox';

const SHOWN_MS = 5000;

const Floating = styled.View`
  position: absolute;
  left: 16px;
  right: 16px;
  pointer-events: none;
`;

export function NoticeBar(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const notice = useAppSelector(state => state.notice);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    const timer = notice
      ? setTimeout(() => dispatch(noticeDismissed()), SHOWN_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [notice, dispatch]);

  return (
    notice && (
      <Floating style={{ top: top + 60 }}>
        <MessageBox tone="bad" title={t(`common.notices.${notice}`)} />
      </Floating>
    )
  );
}
