import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { useServiceContext } from '@/hooks/use-service-context';
import { exportCsv, type ExportKind } from '@/services/export.service';
import type { ToneName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

const EXPORT_OPTIONS: {
  kind: ExportKind;
  title: string;
  subtitle: string;
  icon: IconName;
  tone: ToneName;
}[] = [
  {
    kind: 'clients',
    title: 'Clients',
    subtitle: 'Names, numbers, birthdays and notes',
    icon: 'people-outline',
    tone: 'blue',
  },
  {
    kind: 'appointments',
    title: 'Visits',
    subtitle: 'Dates, services, prices and comments',
    icon: 'calendar-outline',
    tone: 'violet',
  },
  {
    kind: 'expenses',
    title: 'Expenses',
    subtitle: 'Dates, categories and amounts',
    icon: 'receipt-outline',
    tone: 'orange',
  },
];

export function ExportScreen(): ReactNode {
  const context = useServiceContext();
  const { colors } = useTheme();
  const csvExport = useMutation({ mutationFn: (kind: ExportKind) => exportCsv(context, kind) });

  return (
    <StackScreen title="Export">
      <ScreenScrollView>
        <Text>
          Each export is a CSV file that opens in any spreadsheet. It holds your clients’ personal
          details, so take care where you send it.
        </Text>
        {csvExport.isError && (
          <Banner tone="danger" message="Couldn't share the file. Please try again." />
        )}
        <RowGroup>
          {EXPORT_OPTIONS.map(({ kind, title, subtitle, icon, tone }) => (
            <ListRow
              key={kind}
              title={title}
              subtitle={subtitle}
              leading={<IconTile icon={icon} tone={tone} />}
              disabled={csvExport.isPending}
              trailing={
                csvExport.isPending && csvExport.variables === kind ? (
                  <ActivityIndicator aria-label="Preparing the file" color={colors.accent} />
                ) : (
                  <Icon name="share-outline" color="accent" />
                )
              }
              onPress={() => csvExport.mutate(kind)}
            />
          ))}
        </RowGroup>
      </ScreenScrollView>
    </StackScreen>
  );
}
