import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {openExternalUrl} from '../../../components/openExternalUrl';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useServices} from '../../../services/ServicesContext';

function LegalLink({name}: {name: 'terms' | 'privacy'}): ReactElement | null {
  const {t} = useTranslation('premium');
  const url = useServices().legalUrls[name];
  if (!url) {
    return null;
  }
  return (
    <Touchable
      role="link"
      className="min-h-11 justify-center px-3"
      onPress={() => openExternalUrl(url)}>
      <Text variant="captionStrong" tone="accent">
        {t(`links.${name}`)}
      </Text>
    </Touchable>
  );
}

export function LegalLinks(): ReactElement {
  return (
    <View className="-my-2.5 flex-row flex-wrap justify-center">
      <LegalLink name="terms" />
      <LegalLink name="privacy" />
    </View>
  );
}
