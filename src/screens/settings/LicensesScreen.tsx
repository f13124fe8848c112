import {FlashList} from '@shopify/flash-list';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/Dialog';
import {ListRow} from '../../components/ListRow';
import {StackScreen} from '../../components/StackScreen';
import {Text} from '../../components/Text';
import licenseNotices from '../../constants/licenses.generated.json';
import {useScreenInsets} from '../../hooks/useScreenInsets';
import {View} from 'react-native';

export function LicensesScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const insets = useScreenInsets();
  const [openNotice, setOpenNotice] = useState<
    (typeof licenseNotices)[number] | null
  >(null);
  return (
    <StackScreen title={t('about.licenses')} isScrollable={false}>
      <View
        className="flex-1 overflow-hidden rounded-card bg-card px-4"
        style={{marginBottom: insets.bottom}}>
        <FlashList
          data={licenseNotices}
          keyExtractor={notice => notice.name}
          showsVerticalScrollIndicator={false}
          renderItem={({item}) => (
            <ListRow
              title={item.name}
              subtitle={item.license}
              onPress={
                item.text === null ? undefined : () => setOpenNotice(item)
              }
            />
          )}
        />
      </View>
      {openNotice && (
        <Dialog title={openNotice.name} onClose={() => setOpenNotice(null)}>
          <Text variant="caption" tone="muted">
            {openNotice.text}
          </Text>
        </Dialog>
      )}
    </StackScreen>
  );
}
