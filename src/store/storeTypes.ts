import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type {Databases} from '../db/openDatabases';
import type {Services} from '../services/services';
import type {rootReducer} from './rootReducer';

export interface StoreDependencies {
  services: Services;
  databases: Databases;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};
