import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {RadioRow} from '../../components/ListRow';
import {SectionFootnote} from '../../components/SectionTitle';
import {StackScreen} from '../../components/StackScreen';
import {useSettings} from '../../hooks/useSettings';
import {UNIT_SYSTEMS} from '../../models/settings';

export function UnitsScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const [settings, saveSettings] = useSettings();
  return (
    <StackScreen title={t('units.title')}>
      <Card variant="list" role="radiogroup">
        {UNIT_SYSTEMS.map(unitSystem => (
          <RadioRow
            key={unitSystem}
            title={t(`units.${unitSystem}.title`)}
            subtitle={t(`units.${unitSystem}.body`)}
            isSelected={settings.unitSystem === unitSystem}
            onPress={() => saveSettings({unitSystem})}
          />
        ))}
      </Card>
      <SectionFootnote>{t('units.footnote')}</SectionFootnote>
    </StackScreen>
  );
}
