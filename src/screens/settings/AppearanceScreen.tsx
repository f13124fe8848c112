import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {RadioRow} from '../../components/ListRow';
import {SectionTitle} from '../../components/SectionTitle';
import {StackScreen} from '../../components/StackScreen';
import {useSettings} from '../../hooks/useSettings';
import {
  ACCENTS,
  COLOR_SCHEME_PREFERENCES,
  type Accent,
} from '../../models/settings';
import {useServices} from '../../services/ServicesContext';
import {createTheme} from '../../themes/palette';

const COLOR_SCHEME_ICONS = {system: Smartphone, light: Sun, dark: Moon};

function AccentSwatch({accent}: {accent: Accent}): ReactElement {
  const {Gradient} = useServices().components;
  const {colors, backdropColors} = createTheme('light', accent);
  return (
    <Gradient
      colors={[backdropColors[0], colors.accentFill]}
      start={{x: 0, y: 0}}
      end={{x: 1, y: 1}}
      style={{width: 36, height: 36, borderRadius: 18}}
    />
  );
}

export function AppearanceScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const [settings, saveSettings] = useSettings();
  return (
    <StackScreen title={t('appearance.title')}>
      <SectionTitle>{t('appearance.theme')}</SectionTitle>
      <Card variant="list" role="radiogroup">
        {COLOR_SCHEME_PREFERENCES.map(colorScheme => (
          <RadioRow
            key={colorScheme}
            icon={COLOR_SCHEME_ICONS[colorScheme]}
            title={t(`appearance.colorSchemes.${colorScheme}`)}
            isSelected={settings.colorScheme === colorScheme}
            onPress={() => saveSettings({colorScheme})}
          />
        ))}
      </Card>
      <SectionTitle>{t('appearance.accent')}</SectionTitle>
      <Card variant="list" role="radiogroup">
        {ACCENTS.map(accent => (
          <RadioRow
            key={accent}
            leading={<AccentSwatch accent={accent} />}
            title={t(`appearance.accents.${accent}`)}
            isSelected={settings.accent === accent}
            onPress={() => saveSettings({accent})}
          />
        ))}
      </Card>
    </StackScreen>
  );
}
