import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { use, useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { layout, space } from '../../theme';
import { IconButton } from './IconButton';
import { PageLayoutContext } from './PageScroll';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface PageTitleProps {
  /** Also names the browser's tab. */
  title: string;
  subtitle?: string;
  back?: boolean;
  actions?: ReactNode;
}

export function useDocumentTitle(title: string) {
  const navigation = useNavigation();
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
}

export function PageTitle({ title, subtitle, back, actions }: PageTitleProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { refresh } = use(PageLayoutContext);
  useDocumentTitle(title);

  const goBack = () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.reset({ routes: [{ name: 'Tabs' }] });

  return (
    <Row style={[styles.row, back && styles.withBack]}>
      {back && <IconButton icon={ArrowLeft} label={t('back')} onPress={goBack} />}
      <Stack gap="none" grow>
        <Text variant={back ? 'heading' : 'title'} headingLevel={1} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant={back ? 'caption' : 'subtitle'} numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      <Row gap="xs">
        {actions}
        {refresh && Platform.OS === 'web' && (
          <IconButton
            icon={RefreshCw}
            label={t('refresh')}
            busy={refresh.refreshing}
            onPress={refresh.onRefresh}
          />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: layout.touch, marginTop: space.sm },
  withBack: { marginLeft: -space.xs },
});
