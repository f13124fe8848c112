import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {HiddenHistoryCard} from '../../../components/states/LockedCard';
import type {YearPaging} from '../useYearPaging';

/** Ends a list: loads an earlier year, or says that Premium has more. */
export function YearPagingFooter({
  paging,
  isLoading,
}: {
  paging: YearPaging;
  isLoading: boolean;
}): ReactElement {
  const {t} = useTranslation('body');
  return (
    <View className="pt-2.5">
      {paging.hasEarlierYear ? (
        <Button
          variant="secondary"
          label={t('pager.earlierYear')}
          isLoading={isLoading}
          onPress={paging.addEarlierYear}
        />
      ) : (
        <HiddenHistoryCard />
      )}
    </View>
  );
}
