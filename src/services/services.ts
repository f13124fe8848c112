import type {ComponentType} from 'react';
import type {FunctionsClient} from '../api/functionsClient';
import type {Billing, LegalUrls} from './billing';
import type {DatePickerProps, GradientProps, WebViewProps} from './components';
import type {Files} from './files';
import type {HealthSource} from './healthSource';
import type {LocationProvider} from './location';
import type {MapViewProps} from './mapView';
import type {Notifications, PushChannel} from './notifications';
import type {Speech} from './speech';
import type {KeyValueStorage, SqlDriver} from './storage';
import type {
  Clock,
  Connectivity,
  CrashReporter,
  DeviceInfo,
  Permissions,
} from './system';
import type {Watch} from './watch';
import type {Widgets} from './widgets';

/** Everything that the app needs from the phone. The entry point supplies it. */
export interface Services {
  billing: Billing;
  clock: Clock;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  deviceInfo: DeviceInfo;
  files: Files;
  functionsClient: FunctionsClient;
  healthSource: HealthSource;
  keyValueStorage: KeyValueStorage;
  legalUrls: LegalUrls;
  location: LocationProvider;
  notifications: Notifications;
  permissions: Permissions;
  pushChannel: PushChannel;
  speech: Speech;
  sqlDriver: SqlDriver;
  watch: Watch;
  widgets: Widgets;
  components: {
    DatePicker: ComponentType<DatePickerProps>;
    Gradient: ComponentType<GradientProps>;
    MapView: ComponentType<MapViewProps>;
    WebView: ComponentType<WebViewProps>;
  };
}
