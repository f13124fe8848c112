import Sparkles from 'lucide-react-native/icons/sparkles';
import Watch from 'lucide-react-native/icons/watch';
import union from 'lodash/union';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {RadioRow} from '../../components/ListRow';
import {SectionFootnote} from '../../components/SectionTitle';
import {StackScreen} from '../../components/StackScreen';
import {ErrorState} from '../../components/states/ErrorState';
import {useSettings} from '../../hooks/useSettings';
import {getSourceName} from '../../lib/sources/getSourceName';
import {useListSleepSourcesQuery} from '../../store/health/healthApi';

export function SleepSourceScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const [{preferredSleepSource}, saveSettings] = useSettings();
  const {data: storedSources, error, refetch} = useListSleepSourcesQuery();
  const sources = union(
    storedSources,
    preferredSleepSource === null ? [] : [preferredSleepSource],
  );
  return (
    <StackScreen title={t('sleepSource.title')}>
      <Card variant="list" role="radiogroup">
        <RadioRow
          icon={Sparkles}
          title={t('automatic')}
          subtitle={t('sleepSource.automaticBody')}
          isSelected={preferredSleepSource === null}
          onPress={() => saveSettings({preferredSleepSource: null})}
        />
        {sources.map(source => (
          <RadioRow
            key={source}
            icon={Watch}
            iconTone="sleep"
            title={getSourceName(source)}
            isSelected={preferredSleepSource === source}
            onPress={() => saveSettings({preferredSleepSource: source})}
          />
        ))}
      </Card>
      <SectionFootnote>
        {t(
          storedSources?.length === 0
            ? 'sleepSource.empty'
            : 'sleepSource.footnote',
        )}
      </SectionFootnote>
      {error && <ErrorState error={error} onRetry={refetch} />}
    </StackScreen>
  );
}
