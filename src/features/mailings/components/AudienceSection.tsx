import { useState, type ReactNode } from 'react';

import { RowGroup } from '@/components/Card';
import { Chip, ChipGroup } from '@/components/Chip';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { MonthField } from '@/components/MonthField';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { getMonth } from '@/domain/date';
import { createIntegerFieldSchema } from '@/domain/integer';
import { MAX_OLDER_THAN_DAYS, type MailingFilter } from '@/domain/mailing';
import type { MailingAudience } from '@/domain/mailing-audience';
import { formatCount } from '@/domain/text';
import { useEnvironment } from '@/hooks/use-environment';

import type { AudienceSelection } from '../hooks/use-audience';
import { RecipientsSheet } from './RecipientsSheet';

const DEFAULT_OLDER_THAN_DAYS = 45;

const olderThanDaysSchema = createIntegerFieldSchema(1, MAX_OLDER_THAN_DAYS);

function OlderThanField({
  initialDays,
  onChange,
}: {
  initialDays: number;
  onChange: AudienceSelection['changeFilter'];
}): ReactNode {
  const [daysText, setDaysText] = useState(String(initialDays));

  function changeText(nextText: string): void {
    setDaysText(nextText);
    const result = olderThanDaysSchema.safeParse(nextText);
    onChange(result.success ? { type: 'lastAppointment', olderThanDays: result.data } : null);
  }

  return (
    <TextField
      label="Last visit more than"
      keyboardType="number-pad"
      returnKeyType="done"
      selectTextOnFocus
      value={daysText}
      onChangeText={changeText}
      errorMessage={olderThanDaysSchema.safeParse(daysText).error?.issues[0]?.message}

      trailing={<Text color="textMuted">days ago</Text>}
    />
  );
}

function describeExclusions({ missingPhoneCount, optedOutCount }: MailingAudience): string | null {
  const reasons = [
    missingPhoneCount > 0 && `${missingPhoneCount} without a number`,
    optedOutCount > 0 && `${optedOutCount} opted out`,
  ].filter(Boolean);
  return reasons.length > 0 ? `Left out: ${reasons.join(', ')}` : null;
}

export function AudienceSection({
  filter,
  audienceQuery,
  recipients,
  changeFilter,
  toggleClients,
}: AudienceSelection): ReactNode {
  const { today } = useEnvironment();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const filterOptions: { label: string; defaultFilter: MailingFilter }[] = [
    { label: 'All clients', defaultFilter: { type: 'all' } },
    {
      label: 'Not seen lately',
      defaultFilter: { type: 'lastAppointment', olderThanDays: DEFAULT_OLDER_THAN_DAYS },
    },
    { label: 'Birthdays', defaultFilter: { type: 'birthdayMonth', month: getMonth(today) } },
  ];

  return (
    <Section title="To">
      <ChipGroup>
        {filterOptions.map(({ label, defaultFilter }) => (
          <Chip
            key={label}
            label={label}
            isSelected={filter.type === defaultFilter.type}
            onPress={() => filter.type !== defaultFilter.type && changeFilter(defaultFilter)}
          />
        ))}
      </ChipGroup>
      {filter.type === 'lastAppointment' && (
        <OlderThanField initialDays={filter.olderThanDays} onChange={changeFilter} />
      )}
      {filter.type === 'birthdayMonth' && (
        <MonthField value={filter.month} onChange={(month) => changeFilter({ ...filter, month })} />
      )}
      <QueryView query={audienceQuery}>
        {(audience) => (
          <>
            <RowGroup>
              {audience.reachableClients.length === 0 ? (
                <ListRow
                  title="No one to send to"
                  subtitle={describeExclusions(audience) ?? 'No client matches this choice'}
                  leading={<IconTile icon="people-outline" tone="slate" />}
                />
              ) : (
                <ListRow
                  title={formatCount(recipients.length, 'client')}
                  subtitle={describeExclusions(audience)}
                  leading={<IconTile icon="people-outline" />}
                  trailing={
                    <Text variant="label" color="accent">
                      Review
                    </Text>
                  }
                  onPress={() => setIsSheetOpen(true)}
                />
              )}
            </RowGroup>
            {isSheetOpen && (
              <RecipientsSheet
                audience={audience}
                onToggle={toggleClients}
                onClose={() => setIsSheetOpen(false)}
              />
            )}
          </>
        )}
      </QueryView>
    </Section>
  );
}
