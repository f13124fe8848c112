import type {LucideIcon} from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Chip, type TintTone} from '../../../components/Chip';
import {Dialog} from '../../../components/Dialog';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/TextField';
import {Touchable} from '../../../components/Touchable';
import {
  formatPressure,
  isValidReading,
} from '../../../lib/bloodPressure/statistics';
import {
  MAX_TAG_LENGTH,
  suggestTags,
  tagSchema,
  type BloodPressureReading,
} from '../../../lib/bloodPressure/tags';
import {getSourceName} from '../../../lib/sources/getSourceName';
import {
  useAddReadingTagMutation,
  useListUsedTagsQuery,
  useRemoveReadingTagMutation,
} from '../../../store/bloodPressure/bloodPressureApi';
import {useReadingTimeLabel} from '../useReadingTimeLabel';

const MAX_SUGGESTION_COUNT = 8;

interface TagButtonsProps {
  tags: string[];
  icon: LucideIcon;
  tone: TintTone;
  getLabel: (tag: string) => string;
  onPress: (tag: string) => void;
}

function TagButtons({
  tags,
  icon,
  tone,
  getLabel,
  onPress,
}: TagButtonsProps): ReactElement | null {
  return tags.length === 0 ? null : (
    <View className="-my-1.5 flex-row flex-wrap gap-x-1.5">
      {tags.map(tag => (
        <Touchable
          key={tag}
          aria-label={getLabel(tag)}
          onPress={() => onPress(tag)}
          className="min-h-11 max-w-full justify-center py-1">
          <Chip icon={icon} tone={tone} label={tag} />
        </Touchable>
      ))}
    </View>
  );
}

interface TagEditorDialogProps {
  reading: BloodPressureReading;
  onClose: () => void;
}

/** Each change is saved at once. Closing also saves typed text, so that none is lost. */
export function TagEditorDialog({
  reading,
  onClose,
}: TagEditorDialogProps): ReactElement {
  const {t} = useTranslation(['bloodPressure', 'common']);
  const timeLabel = useReadingTimeLabel(reading);
  const {data: usedTags = []} = useListUsedTagsQuery();
  const [addReadingTag] = useAddReadingTagMutation();
  const [removeReadingTag] = useRemoveReadingTagMutation();
  const [inputText, setInputText] = useState('');
  const [errorText, setErrorText] = useState<string>();
  const hasInput = inputText.trim() !== '';
  const suggestions = suggestTags(
    [...usedTags, ...t('tags.starters', {returnObjects: true})],
    reading.tags,
    inputText,
  ).slice(0, MAX_SUGGESTION_COUNT);

  /** Resolves to whether the tag was saved. */
  async function addTag(text: string): Promise<boolean> {
    const parsedTag = tagSchema.safeParse(text);
    if (!parsedTag.success) {
      setErrorText(t('tags.invalid', {count: MAX_TAG_LENGTH}));
      return false;
    }
    const {error} = await addReadingTag({
      readingTimeMs: reading.timeMs,
      tag: parsedTag.data,
    });
    setErrorText(error && t('common:errors.saveFailed'));
    if (!error) {
      setInputText('');
    }
    return !error;
  }

  async function removeTag(tag: string): Promise<void> {
    const {error} = await removeReadingTag({
      readingTimeMs: reading.timeMs,
      tag,
    });
    setErrorText(error && t('common:errors.saveFailed'));
  }

  async function saveAndClose(): Promise<void> {
    if (!hasInput || (await addTag(inputText))) {
      onClose();
    }
  }

  return (
    <Dialog
      title={`${formatPressure(reading)} ${t('unit')}`}
      onClose={saveAndClose}>
      <Text variant="caption" tone="muted">
        {timeLabel} · {getSourceName(reading.source)}
      </Text>
      {!isValidReading(reading) && (
        <Text variant="caption" tone="warning">
          {t('invalid.explanation')}
        </Text>
      )}
      <TagButtons
        tags={reading.tags}
        icon={X}
        tone="accent"
        getLabel={tag => t('tags.remove', {tag})}
        onPress={removeTag}
      />
      <TextField
        label={t('tags.field')}
        placeholder={t('tags.placeholder')}
        value={inputText}
        error={errorText}
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={text => {
          setInputText(text);
          setErrorText(undefined);
        }}
        onSubmitEditing={() => (hasInput ? addTag(inputText) : onClose())}
      />
      <TagButtons
        tags={suggestions}
        icon={Plus}
        tone="muted"
        getLabel={tag => t('tags.addSuggestion', {tag})}
        onPress={addTag}
      />
      {hasInput ? (
        <Button label={t('tags.add')} onPress={() => addTag(inputText)} />
      ) : (
        <Button
          variant="secondary"
          label={t('common:actions.done')}
          onPress={onClose}
        />
      )}
    </Dialog>
  );
}
