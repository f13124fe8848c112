import {useNavigation} from '@react-navigation/native';
import {useDeferredValue, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {TabScreen} from '../../components/TabScreen';
import {SearchField} from '../../components/TextField';
import {MAX_QUERY_LENGTH} from '../../lib/articles/articleSearch';
import {ArticleCatalog} from './components/ArticleCatalog';
import {getArticleSearch, SearchResults} from './components/SearchResults';

export function ArticleListScreen(): ReactElement {
  const {t} = useTranslation('articles');
  const navigation = useNavigation();
  const [inputText, setInputText] = useState('');
  const query = useDeferredValue(inputText.trim());

  function openArticle(articleId: string): void {
    Keyboard.dismiss();
    navigation.navigate('Article', {articleId});
  }

  return (
    <TabScreen title={t('title')} subtitle={t('subtitle')}>
      {/* The index is built while the keyboard opens, so that the first keystroke does not wait for it. */}
      <SearchField
        label={t('search')}
        value={inputText}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={setInputText}
        onFocus={() => getArticleSearch()}
      />
      {query === '' ? (
        <ArticleCatalog onOpen={openArticle} />
      ) : (
        <SearchResults
          query={query}
          onOpen={openArticle}
          onClear={() => setInputText('')}
        />
      )}
    </TabScreen>
  );
}
