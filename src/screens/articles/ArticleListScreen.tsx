import {useNavigation} from '@react-navigation/native';
import {useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {SkeletonCard} from '../../components/states/Skeleton';
import {TabScreen} from '../../components/TabScreen';
import {SearchField} from '../../components/TextField';
import {MAX_QUERY_LENGTH} from '../../lib/articles/articleSearch';
import {ArticleCatalog} from './components/ArticleCatalog';
import {SearchResults} from './components/SearchResults';
import {useArticleSearch} from './useArticleSearch';

const MIN_QUERY_LENGTH = 2;

export function ArticleListScreen(): ReactElement {
  const {t} = useTranslation('articles');
  const navigation = useNavigation();
  const searchArticles = useArticleSearch();
  const [inputText, setInputText] = useState('');
  const query = useDeferredValue(inputText.trim());
  const matches = useMemo(
    () => searchArticles?.(query),
    [searchArticles, query],
  );

  function openArticle(articleId: string): void {
    Keyboard.dismiss();
    navigation.navigate('Article', {articleId});
  }

  function renderContent(): ReactElement {
    if (query.length < MIN_QUERY_LENGTH) {
      return <ArticleCatalog onOpen={openArticle} />;
    }
    return matches ? (
      <SearchResults
        matches={matches}
        onOpen={openArticle}
        onClear={() => setInputText('')}
      />
    ) : (
      <SkeletonCard />
    );
  }

  return (
    <TabScreen title={t('title')} subtitle={t('subtitle')}>
      <SearchField
        label={t('search')}
        value={inputText}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={setInputText}
      />
      {renderContent()}
    </TabScreen>
  );
}
