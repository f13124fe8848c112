import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {IconBadge} from '../../../components/IconBadge';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {ARTICLE_TEMPLATES} from '../../../i18n/locales/en/articles/allArticles';
import {ARTICLE_CATEGORIES} from '../../../models/article';
import {CATEGORY_ICONS} from '../categoryIcons';
import {IntroductionCard} from './IntroductionCard';

const [INTRODUCTION, ...OTHER_ARTICLES] = ARTICLE_TEMPLATES;

/** Every article, by category. */
export function ArticleCatalog({
  onOpen,
}: {
  onOpen: (articleId: string) => void;
}): ReactElement {
  const {t} = useTranslation('articles');
  return (
    <>
      <IntroductionCard
        article={INTRODUCTION}
        onPress={() => onOpen(INTRODUCTION.id)}
      />
      {ARTICLE_CATEGORIES.map(category => (
        <Card key={category} variant="list">
          <View className="flex-row items-center gap-3 py-2.5">
            <IconBadge {...CATEGORY_ICONS[category]} />
            <Text role="heading" variant="heading" className="flex-1">
              {t(`categories.${category}`)}
            </Text>
          </View>
          {OTHER_ARTICLES.filter(article => article.category === category).map(
            ({id, title, summary}) => (
              <View key={id} className="border-t border-track py-0.5">
                <ListRow
                  title={title}
                  subtitle={summary}
                  onPress={() => onOpen(id)}
                />
              </View>
            ),
          )}
        </Card>
      ))}
    </>
  );
}
