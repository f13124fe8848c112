import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {IconBadge} from '../../../components/IconBadge';
import {StateCard} from '../../../components/states/StateCard';
import {Text, type TextProps} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import type {ArticleMatch} from '../../../lib/articles/articleSearch';
import type {TextSegment} from '../../../lib/articles/highlight';
import {CATEGORY_ICONS} from '../categoryIcons';

function HighlightedText({
  segments,
  ...props
}: TextProps & {segments: TextSegment[]}): ReactElement {
  return (
    <Text {...props}>
      {segments.map(({text, isMatch}, index) =>
        isMatch ? (
          <Text
            key={index}
            testID="search-highlight"
            variant={
              props.variant === 'caption' ? 'captionStrong' : props.variant
            }
            tone="accent"
            className="bg-accent-tint">
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

interface SearchResultsProps {
  matches: ArticleMatch[];
  onOpen: (articleId: string) => void;
  onClear: () => void;
}

export function SearchResults({
  matches,
  onOpen,
  onClear,
}: SearchResultsProps): ReactElement {
  const {t} = useTranslation('articles');

  if (matches.length === 0) {
    return (
      <StateCard
        icon={SearchX}
        title={t('noResults.title')}
        body={t('noResults.body')}
        action={{
          label: t('noResults.action'),
          variant: 'secondary',
          onPress: onClear,
        }}
      />
    );
  }
  return (
    <>
      <Text aria-live="polite" variant="caption" tone="muted" className="px-2">
        {t('resultCount', {count: matches.length})}
      </Text>
      <Card variant="list">
        {matches.map(({article, title, excerpt}, index) => (
          <Touchable
            key={article.id}
            onPress={() => onOpen(article.id)}
            className={`flex-row gap-3 py-3 ${index > 0 ? 'border-t border-track' : ''}`}>
            <IconBadge {...CATEGORY_ICONS[article.category]} />
            <View className="flex-1 gap-0.5">
              <HighlightedText variant="label" segments={title} />
              <HighlightedText
                variant="caption"
                tone="muted"
                segments={excerpt}
              />
            </View>
          </Touchable>
        ))}
      </Card>
    </>
  );
}
