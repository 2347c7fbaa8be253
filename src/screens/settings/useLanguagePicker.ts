import { useTranslation } from 'react-i18next';

import { useDialog } from '../../components/DialogProvider';
import { LANGUAGE_SETTING } from '../../domain/deviceSetting';
import { LANGUAGES, type Language } from '../../domain/language';
import { useToast } from '../../hooks/useToast';
import { useDeviceSetting } from '../../store/deviceSettings';

/** Each language is named in itself, so it can be found from the other. */
export const LANGUAGE_NAMES: Record<Language, string> = { vi: 'Tiếng Việt', en: 'English' };

export function useLanguagePicker(): () => Promise<void> {
  const { t } = useTranslation();
  const dialog = useDialog();
  const toast = useToast();
  const [chosenLanguage, setChosenLanguage] = useDeviceSetting(LANGUAGE_SETTING);

  return async () => {
    const language = await dialog.askChoice({
      title: t('settings.language'),
      options: [...LANGUAGES, null].map((value) => ({
        value,
        title: value ? LANGUAGE_NAMES[value] : t('settings.deviceLanguage'),
        isSelected: value === chosenLanguage,
      })),
    });
    if (language !== undefined) await toast.runOrShowError(() => setChosenLanguage(language));
  };
}
