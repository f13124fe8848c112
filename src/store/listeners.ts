import type {TypedStartListening} from '@reduxjs/toolkit';
import type {AppDispatch, RootState, StoreDependencies} from './storeTypes';

export type StartListening = TypedStartListening<
  RootState,
  AppDispatch,
  StoreDependencies
>;
