import { useTranslation } from 'react-i18next';
import { FIRMS } from '../../../domain/firm/firms';
import type { Preset } from '../../../domain/firm/presets';
import { Notice, Stack, Text } from '../ui';
import { SourceLink } from './SourceLink';

/** Where a firm stands on hosted tools, and which of its rules are left to the trader. */
export function FirmPolicy({ preset }: { preset: Preset | undefined }) {
  const { t } = useTranslation('firm');
  if (!preset) return <Notice tone="warning" title={t('stance.other')} message={t('policy.other')} />;

  const { name, tools, toolsSource } = FIRMS[preset.firm];
  return (
    <Stack gap="sm">
      <Notice
        tone="warning"
        title={t(`stance.${tools}`, { firm: name })}
        message={t(`policy.${preset.firm}`)}
      >
        <Text variant="caption" tone="main">
          {t('notApproved', { firm: name })}
        </Text>
        {toolsSource && <SourceLink url={toolsSource} checkedOn={preset.checkedOn} tone="warning" />}
      </Notice>
      <Text variant="caption">
        {t('floorsOnly')} {t(`otherRules.${preset.firm}`)}
      </Text>
    </Stack>
  );
}
