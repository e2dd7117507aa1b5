import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useRef,
} from 'react';
import { type ScrollView, View } from 'react-native';
import type { RequestProblems } from '#rules/requests';
import type { RequestForm } from '@/hooks/useRequestForm';
import { Stack } from '../ui/Layout';
import { Loading } from '../ui/Loading';
import { Screen } from '../ui/Screen';

type FieldName = keyof RequestProblems;

/** As they stand on the page. */
const FIELD_ORDER: FieldName[] = [
  'fodderTypeId',
  'quantity',
  'customDays',
  'startDate',
  'endDate',
  'note',
];

const RevealContext = createContext<{
  field?: FieldName;
  checkCount: number;
  reveal?: (view: View) => void;
}>({ checkCount: 0 });

interface FormScreenProps {
  title: string;
  form: RequestForm;
  children: ReactNode;
}

/** After each check, scrolls to the first field that has a problem. */
export function FormScreen({
  title,
  form,
  children,
}: FormScreenProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const { problems, checkCount, isStarted } = form;

  // A tab keeps its place, and an emptied form is read from the top.
  useEffect(() => {
    if (!isStarted) scroll.current?.scrollTo({ y: 0, animated: false });
  }, [isStarted]);

  function reveal(view: View): void {
    if (content.current)
      view.measureLayout(content.current, (_x, y) =>
        scroll.current?.scrollTo({ y }),
      );
  }

  const field = FIELD_ORDER.find((name) => problems[name]);
  return (
    <Screen title={title} scrollRef={scroll}>
      <View ref={content} collapsable={false}>
        <RevealContext value={{ field, checkCount, reveal }}>
          <Stack gap="between">{form.isLoaded ? children : <Loading />}</Stack>
        </RevealContext>
      </View>
    </Screen>
  );
}

/** Marks where a field is, inside a FormScreen. */
export function FieldSpot({
  name,
  children,
}: {
  name: FieldName;
  children: ReactNode;
}): ReactElement {
  const { field, checkCount, reveal } = use(RevealContext);
  const view = useRef<View>(null);
  const seenCount = useRef(checkCount);

  useEffect(() => {
    const wasChecked = checkCount > seenCount.current;
    seenCount.current = checkCount;
    if (wasChecked && field === name && view.current) reveal?.(view.current);
  }, [checkCount, field, name, reveal]);

  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}
