import once from 'lodash/once';
import {useEffect, useState} from 'react';
import {ARTICLES} from '../../i18n/locales/en/articles/allArticles';
import {
  createArticleSearch,
  type ArticleSearch,
} from '../../lib/articles/articleSearch';

const loadArticleSearch = once(() => createArticleSearch(ARTICLES));

/** Null while the index is being built. */
export function useArticleSearch(): ArticleSearch | null {
  const [searchArticles, setSearchArticles] = useState<ArticleSearch | null>(
    null,
  );
  useEffect(() => {
    void loadArticleSearch().then(search => setSearchArticles(() => search));
  }, []);
  return searchArticles;
}
