import { createAction, type Dispatch, type Reducer } from '@reduxjs/toolkit';
import {
  LIST_TYPES,
  type ItemOf,
  type ListName,
  type Records,
} from '../model/records';
import { LIST_LIMITS, staysWithinLimit } from '../model/records/limits';
import { noticeShown, noticeWithdrawn } from './notice';

/** False if the list is full, which the player has then been told. */
type Attempt = (dispatch: Dispatch, getState: () => Records) => boolean;

interface ListSlice<Item> {
  reducer: Reducer<Item[]>;
  /** To ask before the player makes an item. */
  hasRoom(): Attempt;
  /** Adds an item, or replaces the one with the same key. */
  saved(item: Item): Attempt;
  removed(key: string): (dispatch: Dispatch, getState: () => Records) => void;
}

export function listSlice<Name extends ListName>(
  name: Name,
): ListSlice<ItemOf<Name>> {
  type Item = ItemOf<Name>;
  const { keyOf } = LIST_TYPES[name];
  const limit = LIST_LIMITS[name];
  const changed = createAction<Item[]>(`${name}/changed`);

  function refuse(dispatch: Dispatch): false {
    dispatch(noticeShown('listFull', { limit }));
    return false;
  }

  return {
    reducer: (items = [], action) =>
      changed.match(action) ? action.payload : items,
    hasRoom: () => (dispatch, getState) =>
      getState()[name].length < limit || refuse(dispatch),
    saved: item => (dispatch, getState) => {
      const before: Item[] = getState()[name];
      const key = keyOf(item);
      const after = before.some(each => keyOf(each) === key)
        ? before.map(each => (keyOf(each) === key ? item : each))
        : [...before, item];
      if (!staysWithinLimit(name, before, after)) {
        return refuse(dispatch);
      }
      dispatch(changed(after));
      return true;
    },
    removed: key => (dispatch, getState) => {
      const before: Item[] = getState()[name];
      dispatch(changed(before.filter(each => keyOf(each) !== key)));
      dispatch(noticeWithdrawn('listFull'));
    },
  };
}
