import {useNavigation} from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ConfirmDialog} from '../../../components/Dialog';
import {ActionTile} from '../../../components/map/ActionTile';
import {RouteNameDialog} from '../../../components/map/RouteNameDialog';
import {showToast} from '../../../components/ToastHost';
import type {Route} from '../../../models/route';
import {
  useDeleteRouteMutation,
  useRenameRouteMutation,
  useShareRouteMutation,
} from '../../../store/routes/routesApi';

interface RouteActionsProps {
  /** In the direction on screen. */
  route: Route;
  isSaved: boolean;
  onReverse: () => void;
}

export function RouteActions({
  route,
  isSaved,
  onReverse,
}: RouteActionsProps): ReactElement {
  const {t} = useTranslation(['routes', 'common']);
  const navigation = useNavigation();
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete' | null>(
    null,
  );
  const [shareRoute, sharing] = useShareRouteMutation();
  const [renameRoute, renaming] = useRenameRouteMutation();
  const [deleteRoute, deletion] = useDeleteRouteMutation();

  function closeDialog(): void {
    setOpenDialog(null);
    renaming.reset();
  }

  async function handleShare(): Promise<void> {
    if ((await shareRoute(route)).error) {
      showToast('error', t('preview.shareFailed'));
    }
  }

  async function handleRename(name: string): Promise<void> {
    if (!(await renameRoute({id: route.id, name})).error) {
      closeDialog();
    }
  }

  async function handleDelete(): Promise<void> {
    const {error} = await deleteRoute(route.id);
    closeDialog();
    showToast(
      error ? 'error' : 'success',
      t(error ? 'deletion.failed' : 'deletion.done'),
    );
    if (!error) {
      navigation.goBack();
    }
  }

  return (
    <View className="-mx-2 -mb-2 flex-row flex-wrap">
      <ActionTile
        icon={ArrowLeftRight}
        label={t('preview.reverse')}
        onPress={onReverse}
      />
      <ActionTile
        icon={Share}
        label={t('preview.share')}
        isLoading={sharing.isLoading}
        onPress={handleShare}
      />
      {isSaved && (
        <ActionTile
          icon={Pencil}
          label={t('preview.rename')}
          onPress={() => setOpenDialog('rename')}
        />
      )}
      {isSaved && (
        <ActionTile
          icon={Trash}
          tone="danger"
          label={t('common:actions.delete')}
          onPress={() => setOpenDialog('delete')}
        />
      )}
      {openDialog === 'rename' && (
        <RouteNameDialog
          title={t('name.renameTitle')}
          initialName={route.name}
          isSaving={renaming.isLoading}
          hasSaveFailed={renaming.isError}
          onSave={handleRename}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'delete' && (
        <ConfirmDialog
          title={t('deletion.title')}
          body={t('deletion.body', {name: route.name})}
          confirmLabel={t('deletion.confirm')}
          isConfirming={deletion.isLoading}
          onConfirm={handleDelete}
          onClose={closeDialog}
        />
      )}
    </View>
  );
}
