import { Slot } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, space } from '@/styles/theme';
import { DemoLabel } from '../shell/DemoLabel';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { SideNav } from './SideNav';

/** Below this width the navigation is a drawer. */
const DESKTOP_WIDTH = 1000;

export function OfficeShell(): ReactElement {
  const { t } = useTranslation();
  const isDesktop = useWindowDimensions().width >= DESKTOP_WIDTH;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const closeMenu = (): void => setIsMenuOpen(false);

  return (
    <View style={styles.shell}>
      {isDesktop && <SideNav />}
      <View style={styles.fill}>
        <View role="banner">
          {!isDesktop && (
            <Row gap="md" style={styles.bar}>
              <IconButton
                filled
                icon="menu"
                label={t('common.menu.open')}
                onPress={() => setIsMenuOpen(true)}
              />
              <Text variant="section">{t('account.office.title')}</Text>
            </Row>
          )}
          <DemoLabel />
        </View>
        <Slot />
      </View>
      {!isDesktop && isMenuOpen && (
        <Modal
          transparent
          aria-label={t('common.menu.open')}
          onRequestClose={closeMenu}
        >
          <View style={styles.scrim}>
            <SideNav onClose={closeMenu} />
          </View>
        </Modal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  fill: { flex: 1 },
  bar: {
    paddingHorizontal: space.page,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  scrim: { flex: 1, flexDirection: 'row', backgroundColor: colors.scrim },
});
