import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnreadCount } from '@/hooks/useInbox';
import { useSession } from '@/hooks/useSession';
import { colors, radius, sizes, space } from '@/styles/theme';
import { LanguageChips } from '../account/LanguageChips';
import { UnreadMark } from '../notifications/UnreadMark';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DRAWER_LINKS, type MenuLink } from './links';

export function Drawer({
  onClose,
  onChoose,
}: {
  onChoose: (link: MenuLink) => void;
  onClose: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useSession();
  const insets = useSafeAreaInsets();
  const unread = useUnreadCount();
  if (!user) return null;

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
              {DRAWER_LINKS.map((link) => (
                <Touchable
                  key={link.href}
                  onPress={() => onChoose(link)}
                  style={styles.link}
                >
                  <Icon name={link.icon} color={colors.onAction} />
                  <Text bold color={colors.onAction} style={styles.fill}>
                    {t(link.label)}
                  </Text>
                  {link.href === '/inbox' && <UnreadMark count={unread} />}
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
