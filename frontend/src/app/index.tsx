import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import type { Role } from '#rules/enums';
import { useSession } from '@/hooks/useSession';
import { useStore } from '@/hooks/useStore';
import { chosenLanguageStore } from '@/services/language';

const HOMES: Record<Role, string> = {
  cowshed: '/shed',
  supervisor: '/supervisor',
  vendor: '/vendor',
  admin: '/admin',
};

export default function Start(): ReactElement {
  const { user } = useSession();
  const language = useStore(chosenLanguageStore);
  if (user) return <Redirect href={HOMES[user.role]} />;
  return <Redirect href={language ? '/sign-in' : '/language'} />;
}
