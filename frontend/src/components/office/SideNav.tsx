import { Link, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useOfficeTranslation } from '@/hooks/useOfficeTranslation';
import { useSession } from '@/hooks/useSession';
import { colors, radius, sizes, space } from '@/styles/theme';
import { LanguageChips } from '../account/LanguageChips';
import { SignOutButton } from '../account/SignOutButton';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SECTIONS = [
  { name: 'programme', href: '/office', icon: 'chart-box-outline' },
  { name: 'desk', href: '/office/desk', icon: 'forum-outline' },
  { name: 'villages', href: '/office/villages', icon: 'home-group' },
  { name: 'sheds', href: '/office/sheds', icon: 'barn' },
  { name: 'fodder-types', href: '/office/fodder-types', icon: 'grass' },
  { name: 'vehicles', href: '/office/vehicles', icon: 'truck-outline' },
  { name: 'users', href: '/office/users', icon: 'account-multiple-outline' },
] as const;

/** With `onClose` it is a drawer. */
export function SideNav({ onClose }: { onClose?: () => void }): ReactElement {
  const { t: app } = useTranslation();
  const { t } = useOfficeTranslation();
  const { user } = useSession();
  const path = usePathname();
  const current = SECTIONS.findLast(({ href }) => path.startsWith(href));

  return (
    <View role="navigation" style={styles.panel}>
      <ScrollView contentContainerStyle={styles.content}>
        <Row>
          <View style={styles.words}>
            <Text variant="section" color={colors.onAction}>
              {app('account.office.title')}
            </Text>
            <Text variant="caption" color={colors.border}>
              {user?.readOnly
                ? t('shell.readOnly', { name: user.name })
                : user?.name}
            </Text>
          </View>
          {onClose && (
            <IconButton
              filled
              icon="close"
              label={app('common.close')}
              onPress={onClose}
            />
          )}
        </Row>
        <Stack gap="sm" style={styles.links}>
          {SECTIONS.map((section) => {
            const isCurrent = section === current;
            const ink = isCurrent ? colors.drawer : colors.onAction;
            return (
              <Link
                key={section.name}
                asChild
                href={section.href}
                onPress={onClose}
              >
                <Touchable
                  role="link"
                  aria-current={isCurrent ? 'page' : undefined}
                  style={StyleSheet.flatten([
                    styles.link,
                    isCurrent && styles.current,
                  ])}
                >
                  <Icon name={section.icon} color={ink} />
                  <Text bold color={ink}>
                    {t(`shell.section.${section.name}`)}
                  </Text>
                </Touchable>
              </Link>
            );
          })}
        </Stack>
        <LanguageChips />
        <SignOutButton />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { width: sizes.drawer - space.page, backgroundColor: colors.drawer },
  content: { flexGrow: 1, gap: space.between, padding: space.page },
  words: { flex: 1 },
  links: { flexGrow: 1 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.between,
    borderWidth: 1,
    borderColor: colors.drawerBorder,
    borderRadius: radius.control,
  },
  current: { borderColor: colors.card, backgroundColor: colors.card },
});
