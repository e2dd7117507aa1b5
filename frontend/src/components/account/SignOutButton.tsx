import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutbox } from '@/hooks/useOutbox';
import { signOut } from '@/services/session/auth';
import { Button } from '../ui/Button';
import { Confirm } from '../ui/Confirm';
import { Notice } from '../ui/Notice';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const count = useOutbox().entries.length;
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="logout"
        label={t('account.signOut.action')}
        onPress={() => setIsAsking(true)}
      />
      <Confirm
        visible={isAsking}
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.action')}
        onConfirm={() => void signOut()}
        onClose={() => setIsAsking(false)}
      >
        {count > 0 && (
          <Notice
            kind="warning"
            message={t('account.signOut.unsent', { count })}
          />
        )}
      </Confirm>
    </>
  );
}
