import BookOpen from 'lucide-react-native/icons/book-open';
import ChartLine from 'lucide-react-native/icons/chart-line';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {openExternalUrl} from '../../components/openExternalUrl';
import {StackScreen} from '../../components/StackScreen';
import {StateCard} from '../../components/states/StateCard';
import {MAX_FONT_SCALE} from '../../constants/layout';
import {useScreenInsets} from '../../hooks/useScreenInsets';
import {parseArticleId} from '../../lib/articles/articleLinks';
import {renderArticlePage} from '../../lib/articles/renderArticlePage';
import {isTrendMetricKey} from '../../lib/trends/trendMetrics';
import type {Article} from '../../models/article';
import type {RootScreenProps} from '../../navigation/routeParams';
import {useServices} from '../../services/ServicesContext';
import {useTheme} from '../../themes/ThemeProvider';
import {useArticles} from './useArticles';

function ArticlePage({
  article,
  onLinkPress,
}: {
  article: Article;
  onLinkPress: (url: string) => void;
}): ReactElement {
  const {t} = useTranslation('articles');
  const {WebView} = useServices().components;
  const theme = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const bottomInset = useScreenInsets().bottom;
  const html = useMemo(
    () =>
      renderArticlePage(
        article,
        {sources: t('sources'), disclaimer: t('disclaimer')},
        {theme, fontScale, bottomInset},
      ),
    [article, t, theme, fontScale, bottomInset],
  );
  return (
    <View className="flex-1 overflow-hidden rounded-t-card">
      <WebView
        html={html}
        isScriptEnabled={false}
        accessibilityLabel={article.title}
        onLinkPress={onLinkPress}
        style={{flex: 1, backgroundColor: theme.colors.screen}}
      />
    </View>
  );
}

export function ArticleScreen({
  navigation,
  route: {params},
}: RootScreenProps<'Article'>): ReactElement {
  const {t} = useTranslation('articles');
  const article = useArticles().find(({id, metricKeys}) =>
    'articleId' in params
      ? id === params.articleId
      : metricKeys.includes(params.metricKey),
  );
  if (!article) {
    return (
      <StackScreen title={t('title')}>
        <StateCard
          icon={BookOpen}
          title={t('missing.title')}
          body={t('missing.body')}
        />
      </StackScreen>
    );
  }

  function openLink(url: string): void {
    const articleId = parseArticleId(url);
    if (articleId === null) {
      openExternalUrl(url);
    } else {
      navigation.push('Article', {articleId});
    }
  }

  // An article can explain several trends; the number that opened it comes first.
  const trendMetricKey = [
    'metricKey' in params ? params.metricKey : undefined,
    ...article.metricKeys,
  ].find(isTrendMetricKey);
  return (
    <StackScreen
      title={t('title')}
      subtitle={t(`categories.${article.category}`)}
      isScrollable={false}
      trailing={
        trendMetricKey && (
          <IconButton
            icon={ChartLine}
            variant="accent"
            accessibilityLabel={t('openTrend')}
            onPress={() =>
              navigation.navigate('Trend', {metricKey: trendMetricKey})
            }
          />
        )
      }>
      <ArticlePage article={article} onLinkPress={openLink} />
    </StackScreen>
  );
}
