import ExternalLink from 'lucide-react-native/icons/external-link';
import { DateTime } from 'luxon';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet } from 'react-native';
import { useLanguage } from '../../i18n';
import { layout, radius, space, useLook, type Tone } from '../../theme';
import { Text, Touchable } from '../ui';

interface SourceLinkProps {
  url: string;
  /** Year and month. */
  checkedOn: string;
  tone?: Tone;
}

export function SourceLink({ url, checkedOn, tone = 'accent' }: SourceLinkProps) {
  const { t } = useTranslation('firm');
  const { tones } = useLook();
  const date = DateTime.fromISO(checkedOn, { locale: useLanguage() }).toLocaleString({
    month: 'short',
    year: 'numeric',
  });
  const site = new URL(url).hostname.replace(/^www\./, '');
  // A browser gets a real anchor, which Enter opens and the context menu can copy.
  const opening = Platform.select<object>({
    web: { href: url, hrefAttrs: { target: '_blank', rel: 'noreferrer' } },
    default: { onPress: () => Linking.openURL(url) },
  });
  return (
    <Touchable role="link" {...opening} style={styles.link}>
      <Text variant="caption" weight="semibold" tone={tone} style={styles.text}>
        {t('source', { site, date })}
      </Text>
      <ExternalLink size={13} color={tones[tone].text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    minHeight: layout.touch,
    paddingVertical: space.sm,
    marginVertical: -space.sm,
    borderRadius: radius.sm,
  },
  text: { flexShrink: 1 },
});
