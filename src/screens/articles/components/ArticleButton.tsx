import {useNavigation} from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Dialog} from '../../../components/Dialog';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {ARTICLE_TEMPLATES} from '../../../i18n/locales/en/articles/allArticles';
import type {MetricKey} from '../../../models/metricKey';

interface ArticleButtonProps {
  /** The screen's title, for the accessible name. */
  title: string;
  metricKeys: readonly MetricKey[];
  /** `inset` on a card header; omit it on the screen's background. */
  variant?: 'inset';
}

/** A header button for a screen whose rows open something else. It opens one article, or offers several. */
export function ArticleButton({
  title,
  metricKeys,
  variant,
}: ArticleButtonProps): ReactElement {
  const {t} = useTranslation(['articles', 'common']);
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openArticle(articleId: string): void {
    setIsMenuOpen(false);
    navigation.navigate('Article', {articleId});
  }

  return (
    <>
      <IconButton
        icon={Info}
        variant={variant}
        accessibilityLabel={t('common:article.about', {title})}
        onPress={() =>
          metricKeys.length === 1
            ? navigation.navigate('Article', {metricKey: metricKeys[0]})
            : setIsMenuOpen(true)
        }
      />
      {isMenuOpen && (
        <Dialog title={t('menuTitle')} onClose={() => setIsMenuOpen(false)}>
          <View>
            {ARTICLE_TEMPLATES.filter(article =>
              article.metricKeys.some(metricKey =>
                metricKeys.includes(metricKey),
              ),
            ).map(article => (
              <ListRow
                key={article.id}
                title={article.title}
                subtitle={article.summary}
                onPress={() => openArticle(article.id)}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}
