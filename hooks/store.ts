import { useDispatch, useSelector } from 'react-redux';
import type { Settings } from '../model/records/settings';
import { settingsChanged } from '../slices/settings';
import type { AppDispatch, AppState } from '../slices/store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();

export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const dispatch = useAppDispatch();
  return [
    useAppSelector(state => state.settings[name]),
    value => dispatch(settingsChanged({ [name]: value })),
  ];
}
