import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StackScreen } from '@/components/StackScreen';
import type { CatalogKind } from '@/domain/catalog';

import { MaterialList, ServiceList } from '../components/CatalogLists';

const KIND_OPTIONS = [
  { value: 'service', label: 'Services' },
  { value: 'material', label: 'Materials' },
] as const;

export function CatalogScreen(): ReactNode {
  const navigation = useNavigation();
  const [kind, setKind] = useState<CatalogKind>('service');
  return (
    <StackScreen
      title="Services & Materials"
      actions={
        <IconButton
          icon="add"
          label={`New ${kind}`}
          variant="inverse"
          onPress={() =>
            navigation.navigate(kind === 'service' ? 'ServiceEditor' : 'MaterialEditor')
          }
        />
      }
    >
      <ScreenScrollView>
        <SegmentedControl options={KIND_OPTIONS} value={kind} onChange={setKind} />
        {kind === 'service' ? <ServiceList /> : <MaterialList />}
      </ScreenScrollView>
    </StackScreen>
  );
}
