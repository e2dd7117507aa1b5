import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import type { FieldProblem } from '#rules/errors';
import { normalizePhone } from '#rules/phones';
import { requestSignInCode } from '@/services/session/auth';
import { useApiAction } from './useApiAction';

const LAST_PHONE_KEY = 'last-phone';

export interface PhoneStep {
  phone: string;
  setPhone: (typed: string) => void;
  problem?: FieldProblem;
  /** The number that has a code, once one was sent. */
  sentTo?: string;
  isSending: boolean;
  error: unknown;
  /** Resolves to whether a code was sent. */
  send: () => Promise<boolean>;
  changeNumber: () => void;
}

/** The number is kept on the phone, so an expired token costs no retyping. */
export function usePhoneStep(): PhoneStep {
  const [phone, setPhone] = useState('');
  const [problem, setProblem] = useState<FieldProblem>();
  const [sentTo, setSentTo] = useState<string>();
  const request = useApiAction(requestSignInCode);

  useEffect(() => {
    AsyncStorage.getItem(LAST_PHONE_KEY).then(
      (last) => setPhone((typed) => typed || (last ?? '')),
      () => undefined,
    );
  }, []);

  async function send(): Promise<boolean> {
    const number = normalizePhone(phone);
    setProblem(number ? undefined : 'invalid_phone');
    if (!number) return false;
    const { ok } = await request.run(number);
    if (!ok) return false;
    setSentTo(number);
    AsyncStorage.setItem(LAST_PHONE_KEY, phone).catch(() => undefined);
    return true;
  }

  return {
    phone,
    setPhone: (typed) => {
      setPhone(typed);
      setProblem(undefined);
      request.reset();
    },
    problem,
    sentTo,
    isSending: request.isRunning,
    error: request.error,
    send,
    changeNumber: () => {
      setSentTo(undefined);
      request.reset();
    },
  };
}
