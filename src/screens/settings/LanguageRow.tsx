import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { LANGUAGE_NAMES, useLanguagePicker } from './useLanguagePicker';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  return (
    <ListRow
      icon="language-outline"
      tone="transit"
      title={t('settings.language')}
      subtitle={LANGUAGE_NAMES[language]}
      onPress={useLanguagePicker()}
    />
  );
}
