import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { TextButton } from '../../components/TextButton';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/useServices';

/** Apple's standard licence, which applies to an app that supplies none of its own. */
const TERMS_URL = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

export function PurchaseTerms(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { linkOpener } = useServices();
  return (
    <View className="px-1">
      <Text className="text-center text-xs text-muted">{t('pro.renewalTerms')}</Text>
      <View className="flex-row flex-wrap justify-center gap-x-6">
        <TextButton
          label={t('pro.terms')}
          onPress={() =>
            toast.runOrShowError(() => linkOpener.openUrl(TERMS_URL), t('common.linkFailed'))
          }
        />
        <TextButton label={t('pro.privacy')} onPress={() => navigation.navigate('About')} />
      </View>
    </View>
  );
}
