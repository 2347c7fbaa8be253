import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';

export function SearchButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="search-outline"
      variant="outlined"
      label={t('search.title')}
      onPress={() => navigation.navigate('Search')}
    />
  );
}
