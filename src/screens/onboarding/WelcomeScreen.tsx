import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { BouquetDrawing } from '../../components/BouquetDrawing';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/types';
import { RestoreButton } from '../backup/RestoreButton';
import { LANGUAGE_NAMES, useLanguagePicker } from '../settings/useLanguagePicker';
import { CloudShopCard } from '../sync/CloudShopCard';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const chooseLanguage = useLanguagePicker();
  return (
    <Screen>
      <View className="flex-row items-center gap-2.5">
        <View className="h-10 w-10 items-center justify-center rounded-xl bg-accent">
          <BrandMark size={28} />
        </View>
        <Text
          role="heading"
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-xl font-bold text-ink"
        >
          Posybook
        </Text>
        <TextButton
          icon="language-outline"
          label={LANGUAGE_NAMES[language]}
          onPress={chooseLanguage}
        />
      </View>

      <View className="grow items-center justify-center gap-6 py-4">
        <View className="flex-row items-end">
          <View className="-mr-5 -rotate-12">
            <BouquetDrawing flowerName="sunflower" size={88} />
          </View>
          <View className="z-10 mb-5 rounded-[36px] border-4 border-canvas">
            <BouquetDrawing flowerName="red rose" size={136} />
          </View>
          <View className="-ml-5 rotate-12">
            <BouquetDrawing flowerName={null} size={88} />
          </View>
        </View>
        <Text maxFontSizeMultiplier={1.4} className="px-2 text-center text-2xl font-bold text-ink">
          {t('onboarding.tagline')}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <Icon name="lock-closed" size={14} color="paid" />
          <Text className="shrink text-sm text-ink-soft">{t('onboarding.privacy')}</Text>
        </View>
      </View>

      <View className="gap-2">
        <CloudShopCard />
        <Button label={t('onboarding.start')} onPress={() => navigation.navigate('ShopSetup')} />
        <Button
          label={t('staff.join.welcomeAction')}
          variant="secondary"
          onPress={() => navigation.navigate('JoinShop')}
        />
        <RestoreButton />
      </View>
    </Screen>
  );
}
