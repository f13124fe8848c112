import {updateGuidance} from '../../lib/guidance/updateGuidance';
import type {LocationFix} from '../../services/location';
import type {AppThunk} from '../storeTypes';
import {selectGuidancePath} from './guidanceSelectors';
import {fixProcessed, guidanceAlertRaised} from './guidanceSlice';

export function processFix(fix: LocationFix): AppThunk {
  return (dispatch, getState) => {
    const path = selectGuidancePath(getState());
    if (!path) {
      return;
    }
    const {state: tracking, alerts} = updateGuidance(
      path,
      getState().guidance.tracking,
      fix,
    );
    dispatch(fixProcessed({fix, tracking}));
    for (const alert of alerts) {
      dispatch(guidanceAlertRaised(alert));
    }
  };
}
