import {Linking} from 'react-native';
import {i18n} from '../i18n';
import {showToast} from './ToastHost';

/** Opens `url` in the system browser, and shows a toast when that fails. */
export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast('error', i18n.t('articles:linkFailed')),
  );
}
