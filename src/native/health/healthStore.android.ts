export {createHealthConnectSource as createHealthSource} from './healthConnect/createHealthConnectSource';

export const createHealthObserver = null;
