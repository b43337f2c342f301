import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { LANGUAGES, type Language, type User } from '../../../domain/auth';
import { Card, FieldFrame, SectionHeading, Segmented, Stack } from '../../components/ui';
import { LANGUAGE_NAMES, useLanguage } from '../../i18n';
import { setPreference } from '../../services/preferences';
import { useLook, type Scheme } from '../../theme';
import { useUserChange } from './useUserChange';

export function AppearanceSection({ user }: { user: User }) {
  const { t } = useTranslation('settings', { keyPrefix: 'appearance' });
  const { scheme } = useLook();
  const language = useLanguage();
  const { change, offline } = useUserChange();

  // The server words the alerts, so it hears of the change first.
  async function chooseLanguage(chosen: Language) {
    if (await change({ language: chosen })) setPreference('language', chosen);
  }

  return (
    <Stack>
      <SectionHeading title={t('title')} />
      <Card>
        <Stack gap="lg">
          <FieldFrame label={t('theme')}>
            <Segmented<Scheme>
              label={t('theme')}
              options={[
                { value: 'dark', label: t('dark'), icon: Moon },
                { value: 'light', label: t('light'), icon: Sun },
              ]}
              value={scheme}
              onChange={(chosen) => setPreference('scheme', chosen)}
            />
          </FieldFrame>
          <FieldFrame
            label={t('language')}
            hint={
              user.language === language
                ? t('languageHint')
                : t('languageDiffers', { language: LANGUAGE_NAMES[user.language] })
            }
          >
            <Segmented
              label={t('language')}
              options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
              value={language}
              disabled={offline}
              onChange={chooseLanguage}
            />
          </FieldFrame>
        </Stack>
      </Card>
    </Stack>
  );
}
