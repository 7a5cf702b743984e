import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Switch } from '@/components/Switch';
import { CHANNEL_NAMES, MESSAGE_CHANNELS } from '@/domain/client';
import type { ClientForm } from '@/hooks/use-client-form';

const CHANNEL_OPTIONS = MESSAGE_CHANNELS.map((value) => ({ value, label: CHANNEL_NAMES[value] }));

export function MessagingFields({ form }: { form: ClientForm }): ReactNode {
  const { field: channelField } = useController({ control: form.control, name: 'channel' });
  const { field: optOutField } = useController({ control: form.control, name: 'mailingOptOut' });
  return (
    <Section title="Messages">
      <SegmentedControl
        options={CHANNEL_OPTIONS}
        value={channelField.value}
        onChange={channelField.onChange}
      />
      <RowGroup>
        <ListRow
          title="Include in mailings"
          subtitle="Turn off if they asked not to get offers"
          trailing={
            <Switch
              label="Include in mailings"
              isOn={!optOutField.value}
              onChange={(isIncluded) => optOutField.onChange(!isIncluded)}
            />
          }
        />
      </RowGroup>
    </Section>
  );
}
