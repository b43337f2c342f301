import Globe from 'lucide-react-native/icons/globe';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, useLanguage } from '../../i18n';
import { setPreference } from '../../services/preferences';
import { useLook } from '../../theme';
import { IconButton } from '../ui';

export function ThemeSwitch() {
  const { t } = useTranslation();
  const { scheme } = useLook();
  const other = scheme === 'dark' ? 'light' : 'dark';
  return (
    <IconButton
      icon={scheme === 'dark' ? Moon : Sun}
      tone="accent"
      label={t(`switchTheme.${other}`)}
      onPress={() => setPreference('scheme', other)}
    />
  );
}

export function LanguageSwitch() {
  const { t } = useTranslation();
  const language = useLanguage();
  const other = language === 'en' ? 'pt-BR' : 'en';
  return (
    <IconButton
      icon={Globe}
      tone="accent"
      caption={language.slice(0, 2).toUpperCase()}
      label={t('switchLanguage', { language: LANGUAGE_NAMES[other] })}
      onPress={() => setPreference('language', other)}
    />
  );
}
