import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { LIMITS } from '#rules/limits';
import { useAdminRecords } from '@/hooks/office/useAdminRecords';
import { useSettledText } from '@/hooks/useSettledText';
import { useOfficeTranslation } from '@/hooks/useOfficeTranslation';
import { colors, radius, space } from '@/styles/theme';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { Field, type FieldProps } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';
import { Row, Stack } from '../../ui/Layout';
import { Loading } from '../../ui/Loading';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { Touchable } from '../../ui/Touchable';
import type { Input, Picked } from './fields';
import { useKind } from './useKind';

type Source = Extract<Input, { type: 'record' }>;

interface RecordChooserProps extends FieldProps {
  source: Source;
  value: Picked[];
  onChange: (value: Picked[]) => void;
}

const MATCHES_SHOWN = 6;

/** Searches on the server, so the number of records does not matter. */
export function RecordChooser({
  source,
  value,
  onChange,
  ...field
}: RecordChooserProps): ReactElement {
  const { t } = useOfficeTranslation();
  const [search, setSearch] = useState<string>();

  const chosen = value.map(({ id, label }) => (
    <Row key={id} spread style={styles.chosen}>
      <Text bold>{label}</Text>
      <IconButton
        icon="close"
        label={t('directory.chooser.remove', { name: label })}
        onPress={() => onChange(value.filter((each) => each.id !== id))}
      />
    </Row>
  ));
  if (!source.many && value.length > 0)
    return <Field {...field}>{() => chosen}</Field>;

  return (
    <Stack gap="xs">
      <TextField
        {...field}
        value={search ?? ''}
        placeholder={t(`directory.search.${source.kind}`)}
        maxLength={LIMITS.nameLength}
        autoComplete="off"
        onFocus={() => setSearch(search ?? '')}
        onChange={setSearch}
      />
      {search !== undefined && (
        <Matches
          source={source}
          search={search}
          chosen={value}
          onPick={(picked) => {
            setSearch(undefined);
            onChange([...value, picked]);
          }}
        />
      )}
      {chosen}
    </Stack>
  );
}

interface MatchesProps {
  source: Source;
  search: string;
  chosen: Picked[];
  onPick: (picked: Picked) => void;
}

function Matches({
  source: { kind, role },
  search,
  chosen,
  onPick,
}: MatchesProps): ReactElement {
  const { t } = useOfficeTranslation();
  const { labelOf } = useKind(kind);
  const q = useSettledText(search);
  const query = useAdminRecords(kind, {
    q,
    role,
    active: true,
    limit: MATCHES_SHOWN + chosen.length,
  });
  const matches = query.items.filter(
    ({ id }) => !chosen.some((each) => each.id === id),
  );

  if (query.error)
    return <ErrorNotice error={query.error} onRetry={query.refresh} />;
  if (query.isLoading) return <Loading />;
  return (
    <Stack gap="xs">
      {matches.map((record) => (
        <Touchable
          key={record.id}
          onPress={() => onPick({ id: record.id, label: labelOf(record) })}
          style={styles.match}
        >
          <Text color={colors.action}>{labelOf(record)}</Text>
        </Touchable>
      ))}
      {(query.hasMore || matches.length === 0) && (
        <Text variant="caption" role="status">
          {t(`directory.chooser.${query.hasMore ? 'more' : 'none'}`)}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  chosen: {
    paddingLeft: space.between,
    borderRadius: radius.control,
    backgroundColor: colors.chip,
  },
  match: {
    justifyContent: 'center',
    paddingHorizontal: space.between,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.tile,
  },
});
