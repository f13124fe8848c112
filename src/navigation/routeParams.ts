import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Position} from '../../common/schemas/position';
import type {PremiumFeature} from '../lib/entitlement/featureAccess';
import type {TrendMetricKey} from '../lib/trends/trendMetrics';
import type {MetricKey} from '../models/metricKey';
import type {Route} from '../models/route';
import type {ArticlesStackParams} from './stacks/ArticlesStack';
import type {BodyStackParams} from './stacks/BodyStack';
import type {MapStackParams} from './stacks/MapStack';
import type {TodayStackParams} from './stacks/TodayStack';
import type {WorkoutsStackParams} from './stacks/WorkoutsStack';

export type TabParams = {
  TodayTab: NavigatorScreenParams<TodayStackParams> | undefined;
  BodyTab: NavigatorScreenParams<BodyStackParams> | undefined;
  WorkoutsTab: NavigatorScreenParams<WorkoutsStackParams> | undefined;
  MapTab: NavigatorScreenParams<MapStackParams> | undefined;
  ArticlesTab: NavigatorScreenParams<ArticlesStackParams> | undefined;
};

/** The screens that more than one tab opens. They cover the tab bar. */
export type RootStackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Article: {metricKey: MetricKey} | {articleId: string};
  Trend: {metricKey: TrendMetricKey};
  BloodPressureReport: undefined;
  WorkoutDetail: {workoutId: string};
  Flyover: {workoutId: string};
  Recap: {workoutId: string};
  /** A saved route by its id, or a route that is not saved yet. */
  RoutePreview: {routeId: string} | {route: Route; isSunsetPlanned?: boolean};
  DrawRoute: {center?: Position} | undefined;
  Guidance: undefined;
  HeartRateSettings: undefined;
  Upgrade: {feature?: PremiumFeature};
};

export type RootScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
