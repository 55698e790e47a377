import { StyleSheet } from 'react-native';

import { Avatar, Column, Header, RemoteImage, Row, Text } from '@/components';
import { radius, spacing, useTheme } from '@/theme';

const IMAGE_SIZE = 56;

export function IdentityHeader({ name, details, logoUrl }: { name: string; details: string; logoUrl?: string }) {
  const { color } = useTheme();
  return (
    <Header
      title={
        <Row fill style={styles.row}>
          {logoUrl ? (
            <RemoteImage
              url={logoUrl}
              alt=""
              contentFit="contain"
              style={[styles.logo, { backgroundColor: color.headerButton }]}
            />
          ) : (
            <Avatar name={name} size={IMAGE_SIZE} isOnHeader />
          )}
          <Column gap="xxs" fill>
            <Text variant="heading2" color="textOnHeader" role="heading" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="bodySmall" color="textOnHeader" numberOfLines={2}>
              {details}
            </Text>
          </Column>
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  logo: { width: IMAGE_SIZE, height: IMAGE_SIZE, borderRadius: radius.pill },
});
