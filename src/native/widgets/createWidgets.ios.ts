import {setWidgetSnapshot} from '../../../modules/widget-snapshot';
import type {Widgets} from '../../services/widgets';

export function createWidgets(): Widgets {
  return {
    setSnapshot: snapshot =>
      setWidgetSnapshot(snapshot && JSON.stringify(snapshot)),
  };
}
