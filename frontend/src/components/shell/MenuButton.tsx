import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnreadCount } from '@/hooks/useInbox';
import { UnreadMark } from '../notifications/UnreadMark';
import { IconButton } from '../ui/IconButton';
import { Drawer } from './Drawer';
import { type MenuLink, openLink } from './links';

export function MenuButton(): ReactElement {
  const { t } = useTranslation();
  const unread = useUnreadCount();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = useRef<MenuLink>(undefined);

  // A report takes a picture of the screen, so the drawer must have gone first.
  useEffect(() => {
    if (isOpen || !chosen.current) return;
    openLink(chosen.current);
    chosen.current = undefined;
  }, [isOpen]);

  return (
    <View>
      <IconButton
        filled
        icon="menu"
        label={t('common.menu.open')}
        onPress={() => setIsOpen(true)}
      />
      <View pointerEvents="none" style={styles.corner}>
        <UnreadMark count={unread} />
      </View>
      {isOpen && (
        <Drawer
          onClose={() => setIsOpen(false)}
          onChoose={(link) => {
            chosen.current = link;
            setIsOpen(false);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: -7, right: -7 },
});
