import type {Watch} from '../../services/watch';

export const watch: Watch;
