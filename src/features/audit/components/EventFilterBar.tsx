import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AUDIT_EVENT_TYPES } from '@/src/domain/auditEvent';
import { FilterChip } from '@/src/shared/atoms/FilterChip';
import { ChoiceSheet } from '@/src/shared/components/ChoiceSheet';
import { SearchField } from '@/src/shared/components/SearchField';
import { SPACING } from '@/src/shared/theme/tokens';

import { UserFilterButton } from './UserFilterButton';
import type { EventFilter } from '../services/listEvents';

const ALL_USERS = '';

interface EventFilterBarProps {
  filter: EventFilter;
  userEmails: string[];
  onChange: (patch: Partial<EventFilter>) => void;
}

export function EventFilterBar({
  filter,
  userEmails,
  onChange,
}: EventFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosingUser, setIsChoosingUser] = useState(false);

  return (
    <>
      <SearchField
        value={filter.search}
        onChangeText={(search) => onChange({ search })}
        placeholder={t('common.searchPlaceholder')}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        <UserFilterButton userEmail={filter.userEmail} onPress={() => setIsChoosingUser(true)} />
        {AUDIT_EVENT_TYPES.map((type) => (
          <FilterChip
            key={type}
            label={t(`audit.types.${type}`)}
            isSelected={filter.type === type}
            onPress={() => onChange({ type: filter.type === type ? null : type })}
          />
        ))}
      </ScrollView>
      <ChoiceSheet
        isVisible={isChoosingUser}
        title={t('audit.users.title')}
        options={[
          { value: ALL_USERS, label: t('audit.users.all') },
          ...userEmails.map((email) => ({ value: email, label: email })),
        ]}
        value={filter.userEmail ?? ALL_USERS}
        onChange={(email) => onChange({ userEmail: email === ALL_USERS ? null : email })}
        onClose={() => setIsChoosingUser(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The chips scroll from edge to edge, past the gutter.
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
