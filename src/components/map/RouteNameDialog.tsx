import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_ROUTE_NAME_LENGTH, routeNameSchema} from '../../models/route';
import {Button} from '../Button';
import {Dialog} from '../Dialog';
import {TextField} from '../TextField';

interface RouteNameDialogProps {
  title: string;
  initialName: string;
  isSaving: boolean;
  /** A failed save. A toast would be hidden behind the dialog. */
  hasSaveFailed?: boolean;
  /** Receives a valid, trimmed name. */
  onSave: (name: string) => void;
  onClose: () => void;
}

export function RouteNameDialog({
  title,
  initialName,
  isSaving,
  hasSaveFailed = false,
  onSave,
  onClose,
}: RouteNameDialogProps): ReactElement {
  const {t} = useTranslation(['routes', 'common']);
  const [name, setName] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const parsedName = routeNameSchema.safeParse(name);
  const saveError = hasSaveFailed ? t('common:errors.saveFailed') : undefined;

  function submitName(): void {
    setIsSubmitted(true);
    if (parsedName.success && !isSaving) {
      onSave(parsedName.data);
    }
  }

  return (
    <Dialog
      title={title}
      isBackdropDismissible={name === initialName}
      onClose={onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('name.label')}
        value={name}
        maxLength={MAX_ROUTE_NAME_LENGTH}
        returnKeyType="done"
        error={
          isSubmitted && !parsedName.success ? t('name.required') : saveError
        }
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
      <Button
        label={t('common:actions.save')}
        isLoading={isSaving}
        onPress={submitName}
      />
    </Dialog>
  );
}
