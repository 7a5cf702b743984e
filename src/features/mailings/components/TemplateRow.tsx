import type { ComponentProps, ReactNode } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import type { MessageTemplate } from '@/domain/mailing';
import { TEMPLATES, type TemplateKind } from '@/domain/message';

const TEMPLATE_ICONS: Record<TemplateKind, ComponentProps<typeof IconTile>> = {
  confirmation: { icon: 'checkmark-circle-outline', tone: 'teal' },
  reminder: { icon: 'notifications-outline', tone: 'orange' },
  birthday: { icon: 'gift-outline', tone: 'pink' },
  rebooking: { icon: 'repeat', tone: 'violet' },
};

export function TemplateRow({
  kind,
  text: templateText,
  onPress,
}: MessageTemplate & { onPress: () => void }): ReactNode {
  return (
    <ListRow
      title={TEMPLATES[kind].name}
      subtitle={templateText}
      leading={<IconTile {...TEMPLATE_ICONS[kind]} />}
      onPress={onPress}
    />
  );
}
