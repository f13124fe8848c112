import {useMemo} from 'react';
import {useFormatter} from '../../hooks/useFormatter';
import {createArticles} from '../../i18n/locales/en/articles/allArticles';
import type {Article} from '../../models/article';

export function useArticles(): Article[] {
  const formatter = useFormatter();
  return useMemo(() => createArticles(formatter), [formatter]);
}
