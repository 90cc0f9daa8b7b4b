import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLive, useService } from '../../hooks/services';
import { useAppSelector } from '../../hooks/store';
import { useScreenful } from '../../hooks/useScreenful';
import { useServiceWhileInFront } from '../../hooks/useServiceWhileInFront';
import { clamp } from '../../model/range';
import { TAKE_MINUTES, type Recording } from '../../model/records/tools';
import { Caption, Inset } from '../../Primitives';
import { TakeLibrary } from '../../services/recorder/TakeLibrary';
import { TakePlayer } from '../../services/recorder/TakePlayer';
import { EmptyState } from '../../widgets/EmptyState';
import { List } from '../../widgets/List';
import { TakeRow } from './TakeRow';

/** Scrolls no farther than it must to show the whole of a take's row. */
function reveal(list: FlashListRef<Recording>, id: string): void {
  const index = list.props.data?.findIndex(take => take.id === id) ?? -1;
  const row = index >= 0 && list.getLayout(index);
  if (row) {
    const offset = clamp(list.getAbsoluteLastScrollOffset(), {
      min: row.y + row.height - list.getWindowSize().height,
      max: row.y,
    });
    list.scrollToOffset({ offset, animated: true });
  }
}

/** Newest first. One take is open at a time, and a new one opens by itself. */
export function TakeList(): ReactElement {
  const { t } = useTranslation();
  const player = useServiceWhileInFront(TakePlayer);
  const stored = useAppSelector(state => state.recordings);
  const takes = useMemo(
    () => [...stored].sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1)),
    [stored],
  );
  const newestId = useLive(useService(TakeLibrary).newestId);
  const [openId, setOpenId] = useState(newestId);
  useEffect(() => setOpenId(newestId), [newestId]);
  useEffect(() => player.stop(), [player, openId]);
  const list = useRef<FlashListRef<Recording>>(null);
  useEffect(() => {
    // By the next frame the list has measured the opened row.
    const frame = requestAnimationFrame(() => {
      if (openId && list.current) {
        reveal(list.current, openId);
      }
    });
    return () => cancelAnimationFrame(frame);
  }, [openId]);

  return (
    <List
      ref={list}
      {...useScreenful(takes)}
      keyExtractor={take => take.id}
      subject={newestId}
      renderItem={({ item }) => (
        <TakeRow take={item} open={item.id === openId} onOpen={setOpenId} />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="microphone-outline"
          title={t('recorder.empty')}
          detail={t('recorder.emptyDetail', { minutes: TAKE_MINUTES })}
        />
      }
      ListFooterComponent={
        <Inset>
          <Caption $centred>{t('recorder.private')}</Caption>
        </Inset>
      }
    />
  );
}
