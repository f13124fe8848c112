import {useEffect, useState} from 'react';
import {
  createArticleSearch,
  type ArticleSearch,
} from '../../lib/articles/articleSearch';
import {useArticles} from './useArticles';

/** Null while the first index is being built. */
export function useArticleSearch(): ArticleSearch | null {
  const articles = useArticles();
  const [searchArticles, setSearchArticles] = useState<ArticleSearch | null>(
    null,
  );
  useEffect(() => {
    void createArticleSearch(articles).then(search =>
      setSearchArticles(() => search),
    );
  }, [articles]);
  return searchArticles;
}
