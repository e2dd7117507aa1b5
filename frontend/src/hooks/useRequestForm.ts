import { useState } from 'react';
import type { FieldProblems } from '#rules/errors';
import type { RequestFields, RequestProblems } from '#rules/requests';
import {
  draftProblems,
  type RequestDraft,
  toFields,
} from '@/services/requestDraft';
import type { FodderType } from '@/types/directory';
import type { ApiQuery } from './useApiQuery';
import { type Draft, useDraft } from './useDraft';
import { useFodderToRequest } from './useOwnShed';
import { useToday } from './useToday';

export interface RequestForm extends Draft<RequestDraft> {
  fodderTypes: ApiQuery<FodderType[]>;
  fodder: FodderType | undefined;
  /** Those to show. A field that is still to be filled in has none before a check. */
  problems: RequestProblems;
  /** Goes up whenever the first problem should be brought into view. */
  checkCount: number;
  /** The request to send, or null while something blocks it. */
  check: () => RequestFields | null;
  /** Shows the server's problems, each until its field is changed. */
  refuse: (problems?: FieldProblems) => void;
}

export function useRequestForm(name: string, blank: RequestDraft): RequestForm {
  const draft = useDraft(name, blank);
  const fodderTypes = useFodderToRequest();
  const today = useToday();
  const [checkCount, setCheckCount] = useState(0);
  const [refused, setRefused] = useState<FieldProblems>({});

  const { fodderTypeId } = draft.value;
  const fodder = fodderTypes.data?.find(({ id }) => id === fodderTypeId);
  const found = draftProblems(draft.value, today);
  if (fodderTypeId && fodderTypes.data && !fodder)
    found.fodderTypeId = 'inactive';
  const { startDate, endDate } = found;

  function refuse(problems: FieldProblems = {}): void {
    setRefused(problems);
    setCheckCount((count) => count + 1);
  }

  return {
    ...draft,
    fodderTypes,
    fodder,
    problems: checkCount ? { ...refused, ...found } : { startDate, endDate },
    checkCount,
    refuse,
    check: () => {
      refuse();
      return Object.keys(found).length ? null : toFields(draft.value);
    },
    update: (changes) => {
      draft.update(changes);
      setRefused((problems) =>
        Object.fromEntries(
          Object.entries(problems).filter(([field]) => !(field in changes)),
        ),
      );
    },
    clear: () => {
      draft.clear();
      setRefused({});
      setCheckCount(0);
    },
  };
}
