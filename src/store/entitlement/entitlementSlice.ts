import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  entitlementSchema,
  type Entitlement,
} from '../../../common/schemas/purchases';
import {defineStoredValue} from '../../db/storedValue';
import type {AppThunk} from '../storeTypes';

export const storedEntitlement = defineStoredValue(
  'entitlement',
  1,
  entitlementSchema,
);

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: {tier: 'free'} as Entitlement,
  reducers: {
    entitlementChanged: (_, action: PayloadAction<Entitlement>) =>
      action.payload,
  },
});

export function restoreEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, _, {services}) => {
    const entitlement = await storedEntitlement.read(services.keyValueStorage);
    if (entitlement) {
      dispatch(entitlementSlice.actions.entitlementChanged(entitlement));
    }
  };
}
