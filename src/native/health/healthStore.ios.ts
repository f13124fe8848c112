export {createHealthKitObserver as createHealthObserver} from './healthKit/createHealthKitObserver';
export {createHealthKitSource as createHealthSource} from './healthKit/createHealthKitSource';
