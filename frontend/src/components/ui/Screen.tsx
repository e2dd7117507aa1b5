import { type ReactElement, type ReactNode, type Ref, use } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { colors, sizes, space } from '@/styles/theme';
import { Header, type HeaderProps } from '../shell/Header';
import { InTabsContext } from '../shell/InTabsContext';

interface ScreenProps extends HeaderProps {
  /** False for a PagedList, or other content that fills the screen itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  onRefresh?: () => Promise<unknown>;
  /** Pinned below the content, for the primary action. */
  footer?: ReactNode;
  /** For tables and dashboards on a desktop. */
  wide?: boolean;
  children?: ReactNode;
}

export function Screen({
  scroll = true,
  scrollRef,
  onRefresh,
  footer,
  wide,
  children,
  ...header
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isInTabs = use(InTabsContext);
  const pull = usePullToRefresh(onRefresh);
  const column = [screenStyles.column, wide && styles.wide];

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top + space.md,
            paddingBottom: isInTabs ? 0 : insets.bottom,
          },
        ]}
      >
        <View style={column}>
          <Header leading={isInTabs ? 'menu' : 'back'} {...header} />
        </View>
        <View role="main" style={styles.fill}>
          {scroll ? (
            <ScrollView
              ref={scrollRef}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              refreshControl={onRefresh && <RefreshControl {...pull} />}
              contentContainerStyle={[column, screenStyles.content]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer ? (
            <View style={styles.footer}>
              <View style={[column, styles.actions]}>{footer}</View>
            </View>
          ) : null}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

export const screenStyles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.page,
    alignSelf: 'center',
    paddingHorizontal: space.page,
  },
  content: {
    gap: space.between,
    paddingTop: space.between,
    paddingBottom: space.page,
  },
});

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  wide: { maxWidth: sizes.widePage },
  footer: { borderTopWidth: 1, borderColor: colors.border },
  actions: { gap: space.sm, paddingVertical: space.md },
});
