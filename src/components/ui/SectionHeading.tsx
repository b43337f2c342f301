import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Button, type Action } from './Button';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  subtitle?: string;
  action?: Action;
}

export function SectionHeading({ title, subtitle, action }: SectionHeadingProps) {
  return (
    <Row>
      <Stack gap="xxs" grow>
        <Text variant="heading" headingLevel={2}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </Stack>
      {action && <Button variant="ghost" size="sm" {...action} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { marginRight: -space.sm, maxWidth: '55%' } });
