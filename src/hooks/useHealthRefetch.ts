import {baseApi} from '../store/baseApi';
import {useAppDispatch} from './useAppStore';

/** Returns a function that repeats every health query, because a storage error fails all of a screen's queries. */
export function useHealthRefetch(): () => void {
  const dispatch = useAppDispatch();
  return () => {
    dispatch(baseApi.util.invalidateTags(['Health']));
  };
}
