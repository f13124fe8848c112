import {eraseUserData} from '../../db/user/eraseUserData';
import {createDefaultSettings} from '../../models/settings';
import {appDataErased} from '../appLifecycle';
import {baseApi} from '../baseApi';
import {guidanceEnded} from '../guidance/guidanceSlice';
import {eraseHealthData} from '../health/eraseHealthData';
import {draftCleared} from '../routeDraft/routeDraftSlice';
import type {AppThunk} from '../storeTypes';
import {settingsChanged} from './settingsSlice';

/** Returns the app to a fresh install; the health store is untouched. Resolves to false if a step fails. */
export function eraseAppData(): AppThunk<Promise<boolean>> {
  return async (dispatch, _, {services, databases}) => {
    try {
      dispatch(guidanceEnded());
      dispatch(draftCleared());
      await eraseUserData(databases.user);
      await dispatch(eraseHealthData());
      await services.notifications.cancelAll();
      await services.keyValueStorage.clear();
    } catch (error) {
      services.crashReporter.record(error, 'eraseAppData');
      // The steps before the failed one have taken effect.
      dispatch(baseApi.util.invalidateTags(['Route', 'BloodPressureTag']));
      return false;
    }
    dispatch(
      settingsChanged(
        createDefaultSettings(
          services.deviceInfo.usesMetricSystem ? 'metric' : 'imperial',
        ),
      ),
    );
    dispatch(appDataErased());
    dispatch(baseApi.util.resetApiState());
    return true;
  };
}
