import Activity from 'lucide-react-native/icons/activity';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { IconTile, Row, Stack, Text } from '../../components/ui';

const POINTS = [
  { name: 'password', icon: LockKeyhole, tone: 'accent' },
  { name: 'firms', icon: Scale, tone: 'warning' },
  { name: 'risk', icon: Activity, tone: 'warning' },
] as const;

export function GoodToKnow() {
  const { t } = useTranslation('connect');
  return (
    <Stack gap="sm" role="list">
      {POINTS.map(({ name, ...look }) => (
        <Row key={name} gap="md" role="listitem">
          <IconTile {...look} size={32} round />
          <Stack grow>
            <Text variant="caption" tone="neutral">
              {t(`know.${name}`)}
            </Text>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}
