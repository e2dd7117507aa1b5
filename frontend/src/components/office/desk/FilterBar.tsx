import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROLES } from '#rules/enums';
import {
  AGES,
  FEEDBACK_KINDS,
  FEEDBACK_LIMITS,
  FEEDBACK_STATUSES,
  SEVERITIES,
  TOPICS,
} from '#rules/feedback';
import { useDeskStaff } from '@/hooks/useDesk';
import { useOfficeTranslation } from '@/hooks/useOfficeTranslation';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Layout';
import { Select } from '../../ui/Select';
import { TextField } from '../../ui/TextField';
import { type DeskFilters, deskFilters } from './deskFilters';

interface Option {
  value: string;
  label: string;
}

const optionsOf = <Value extends string>(
  values: readonly Value[],
  labelOf: (value: Value) => string,
): Option[] => values.map((value) => ({ value, label: labelOf(value) }));

export function FilterBar({ filters }: { filters: DeskFilters }): ReactElement {
  const { t } = useOfficeTranslation();
  const { t: app } = useTranslation();
  const staff = useDeskStaff();
  const set = (name: keyof DeskFilters) => (value: string) =>
    deskFilters.set({ ...filters, [name]: value });

  const choices: [Exclude<keyof DeskFilters, 'q'>, Option[]][] = [
    [
      'status',
      optionsOf(FEEDBACK_STATUSES, (each) => app(`feedback.status.${each}`)),
    ],
    ['kind', optionsOf(FEEDBACK_KINDS, (each) => app(`outbox.item.${each}`))],
    [
      'topic',
      optionsOf(TOPICS, (each) => app(`feedback.topic.${each}.subject`)),
    ],
    [
      'severity',
      optionsOf(SEVERITIES, (each) => app(`feedback.severity.${each}`)),
    ],
    ['role', optionsOf(ROLES, (each) => app(`status.role.${each}`))],
    ['age', optionsOf(AGES, (each) => t(`desk.age.${each}`))],
    ['assigneeId', staff.map(({ id, name }) => ({ value: id, label: name }))],
  ];

  return (
    <Card>
      <Row wrap gap="md" align="flex-end">
        <View style={styles.search}>
          <TextField
            label={t('desk.search')}
            placeholder={t('desk.searchHint')}
            maxLength={FEEDBACK_LIMITS.subject}
            value={filters.q ?? ''}
            onChange={set('q')}
          />
        </View>
        {choices.map(([name, options]) => (
          <View key={name} style={styles.filter}>
            <Select
              label={t(`desk.field.${name}`)}
              options={[{ value: '', label: t('desk.all') }, ...options]}
              value={filters[name] ?? ''}
              onChange={set(name)}
            />
          </View>
        ))}
        <View style={styles.filter}>
          <TextField
            label={t('desk.field.appVersion')}
            placeholder={t('desk.all')}
            maxLength={FEEDBACK_LIMITS.appVersion}
            value={filters.appVersion ?? ''}
            onChange={set('appVersion')}
          />
        </View>
      </Row>
      {Object.values(filters).some(Boolean) && (
        <Row>
          <Button
            variant="plain"
            icon="filter-off-outline"
            label={t('desk.clear')}
            onPress={() => deskFilters.set({})}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 2, flexShrink: 1, flexBasis: 332 },
  filter: { flexGrow: 1, flexBasis: 160 },
});
