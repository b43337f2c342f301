import Anchor from 'lucide-react-native/icons/anchor';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, SectionHeading, Stack } from '../ui';
import { SwitchField } from './fields';

export function BackstopSwitch() {
  const { t } = useTranslation('rules');
  return (
    <SwitchField
      name="backstop"
      icon={Anchor}
      title={t('topic.backstop')}
      detail={t('safeguards.backstop')}
    />
  );
}

export const Safeguards = memo(function Safeguards() {
  const { t } = useTranslation('rules');
  return (
    <Stack>
      <SectionHeading title={t('safeguards.title')} />
      <RowGroup>
        <BackstopSwitch />
        <SwitchField
          name="commitMode"
          icon={Hourglass}
          title={t('topic.commitMode')}
          detail={t('safeguards.commitMode')}
        />
      </RowGroup>
    </Stack>
  );
});
