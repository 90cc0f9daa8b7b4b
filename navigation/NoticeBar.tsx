import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import { CONTENT_WIDTH } from '../Primitives';
import { NOTICES, noticeWithdrawn } from '../slices/notice';
import { MessageBox } from '../widgets/MessageBox';

const SHOWN_MS = 8000;

const Floating = styled.View`
  position: absolute;
  align-self: center;
  width: 100%;
  max-width: ${CONTENT_WIDTH}px;
  padding: 0 16px;
`;

export function NoticeBar(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const notice = useAppSelector(state => state.notice);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    const timer = notice
      ? setTimeout(() => dispatch(noticeWithdrawn(notice.id)), SHOWN_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [notice, dispatch]);

  return (
    notice && (
      <Floating style={{ top: top + 60 }}>
        <MessageBox
          tone={NOTICES[notice.id]}
          title={t(`common.notices.${notice.id}`, { ...notice.values })}
          onClose={() => dispatch(noticeWithdrawn(notice.id))}
        />
      </Floating>
    )
  );
}
