import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Switch } from '@/components/Switch';
import type { ClientForm } from '@/hooks/use-client-form';

const CHANNEL_OPTIONS = [
  { value: 'sms', label: 'SMS' },
  { value: 'whatsapp', label: 'WhatsApp' },
] as const;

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
