import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '#rules/phones';
import { LanguageChips } from '@/components/account/LanguageChips';
import { SignOutButton } from '@/components/account/SignOutButton';
import { HELP_LINKS, openLink } from '@/components/shell/links';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/useSession';
import { APP_VERSION } from '@/services/feedback/diagnostics';

export default function Settings(): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useSession();
  if (!user) return null;
  return (
    <Screen title={t('common.menu.settings')}>
      <Card>
        <ListRow
          icon="account-outline"
          title={user.name}
          subtitle={`${t(`status.role.${user.role}`)} · ${formatPhone(user.phone)}`}
        />
      </Card>
      <Card title={t('account.language')}>
        <LanguageChips />
      </Card>
      <Card title={t('account.help')}>
        {HELP_LINKS.map((link) => (
          <ListRow
            key={link.href}
            icon={link.icon}
            title={t(link.label)}
            onPress={() => openLink(link)}
          />
        ))}
        {user.role === 'supervisor' && (
          <ListRow
            icon="forum-outline"
            title={t('feedback.enquiries.waiting')}
            onPress={() => router.navigate('/feedback/enquiries')}
          />
        )}
      </Card>
      <SignOutButton />
      <Text variant="caption" center>
        {t('account.version', { version: APP_VERSION })}
      </Text>
    </Screen>
  );
}
