import Activity from 'lucide-react-native/icons/activity';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../components/ui';

const POINTS = [
  { name: 'password', icon: LockKeyhole, tone: 'accent' },
  { name: 'firms', icon: Scale, tone: 'warning' },
  { name: 'risk', icon: Activity, tone: 'warning' },
] as const;

export function GoodToKnow() {
  const { t } = useTranslation('connect');
  return (
    <RowGroup>
      {POINTS.map(({ name, ...look }) => (
        <ListRow key={name} {...look} title={t(`know.${name}.title`)} detail={t(`know.${name}.detail`)} />
      ))}
    </RowGroup>
  );
}
