import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '@/hooks/useSession';
import { colors, radius, sizes, space } from '@/styles/theme';
import { LanguageChips } from '../account/LanguageChips';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DRAWER_LINKS } from './links';

export function Drawer({
  onClose,
}: {
  onClose: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useSession();
  const insets = useSafeAreaInsets();
  if (!user) return null;

  function open(href: string): void {
    onClose();
    router.navigate(href);
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('common.menu.open')}
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <View
          style={[
            styles.panel,
            { paddingTop: insets.top, paddingBottom: insets.bottom },
          ]}
        >
          <ScrollView contentContainerStyle={styles.content}>
            <Row>
              <View style={styles.fill}>
                <Text variant="section" color={colors.onAction}>
                  {user.name}
                </Text>
                <Text variant="caption" color={colors.border}>
                  {t(`status.role.${user.role}`)}
                </Text>
              </View>
              <IconButton
                filled
                icon="close"
                label={t('common.close')}
                onPress={onClose}
              />
            </Row>
            <Stack gap="sm" style={styles.links}>
              {DRAWER_LINKS.map(({ href, icon, label }) => (
                <Touchable
                  key={href}
                  onPress={() => open(href)}
                  style={styles.link}
                >
                  <Icon name={icon} color={colors.onAction} />
                  <Text bold color={colors.onAction}>
                    {t(label)}
                  </Text>
                </Touchable>
              ))}
            </Stack>
            <LanguageChips />
          </ScrollView>
        </View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={styles.fill}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { flex: 1, flexDirection: 'row', backgroundColor: colors.scrim },
  panel: { width: sizes.drawer, backgroundColor: colors.drawer },
  content: { flexGrow: 1, gap: space.page, padding: space.page },
  links: { flexGrow: 1 },
  link: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.between,
    borderWidth: 1,
    borderColor: colors.drawerBorder,
    borderRadius: radius.control,
  },
});
