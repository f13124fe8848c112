import Tag from 'lucide-react-native/icons/tag';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {ToggleChip} from '../../../components/Chip';
import type {TagFilterState} from '../useFilteredReadings';

export function TagFilter({
  tags,
  selectedTag,
  selectTag,
}: TagFilterState): ReactElement | null {
  const {t} = useTranslation('bloodPressure');
  if (tags.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-my-1.5 shrink-0 grow-0"
      contentContainerClassName="gap-1.5">
      <ToggleChip
        label={t('tags.all')}
        isSelected={selectedTag === null}
        onPress={() => selectTag(null)}
      />
      {tags.map(tag => (
        <ToggleChip
          key={tag}
          icon={Tag}
          label={tag}
          isSelected={tag === selectedTag}
          onPress={() => selectTag(tag === selectedTag ? null : tag)}
        />
      ))}
    </ScrollView>
  );
}
