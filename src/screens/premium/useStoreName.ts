import {useTranslation} from 'react-i18next';
import {useServices} from '../../services/ServicesContext';

/** The store's name, as it reads inside a sentence. */
export function useStoreName(): string {
  const {t} = useTranslation('premium');
  return t(`stores.${useServices().billing.store}`);
}
