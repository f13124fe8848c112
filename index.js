import {registerRootComponent} from 'expo';
import {App} from './src/App';
import {createNativeServices} from './src/native/createNativeServices';
import {removeExpiredTemporaryFiles} from './src/native/files';
import {registerGuidanceService} from './src/native/location/foregroundService';
import {registerBackgroundSync} from './src/native/registerBackgroundSync';
import {registerErrorHandler} from './src/native/registerErrorHandler';

const services = createNativeServices();

registerErrorHandler(services.crashReporter);
registerBackgroundSync(services);
registerGuidanceService();
registerRootComponent(() => <App services={services} />);

removeExpiredTemporaryFiles().catch(error =>
  services.crashReporter.record(error, 'removeExpiredTemporaryFiles'),
);
