import type {Clock} from '../../services/system';
import type {Widgets} from '../../services/widgets';

/** Call while the entry point loads: Android draws a widget without mounting any component. */
export function createWidgets(clock: Clock): Widgets;
