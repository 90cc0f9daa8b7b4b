import {
  createAction,
  type ActionCreatorWithPayload,
  type Reducer,
} from '@reduxjs/toolkit';
import type { RecordName } from '../model/records';

interface ListSlice<Item> {
  reducer: Reducer<Item[]>;
  /** Adds an item, or replaces the one with the same key. */
  saved: ActionCreatorWithPayload<Item>;
  removed: ActionCreatorWithPayload<string>;
}

export function listSlice<Item>(
  name: RecordName,
  key: keyof Item,
): ListSlice<Item> {
  const saved = createAction(
    `${name}/saved`,
  ) as unknown as ActionCreatorWithPayload<Item>;
  const removed = createAction<string>(`${name}/removed`);
  const reducer: Reducer<Item[]> = (items = [], action) => {
    if (saved.match(action)) {
      const { payload } = action;
      return items.some(item => item[key] === payload[key])
        ? items.map(item => (item[key] === payload[key] ? payload : item))
        : [...items, payload];
    }
    return removed.match(action)
      ? items.filter(item => item[key] !== action.payload)
      : items;
  };
  return { reducer, saved, removed };
}
