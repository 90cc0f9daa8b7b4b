import { createAction, type Reducer } from '@reduxjs/toolkit';
import { withResult } from '../model/drills/history';
import type { DrillResult } from '../model/records/progress';

export const drillFinished = createAction<DrillResult>('drillResults/finished');

export const drillResultsReducer: Reducer<DrillResult[]> = (
  results = [],
  action,
) =>
  drillFinished.match(action) ? withResult(results, action.payload) : results;
