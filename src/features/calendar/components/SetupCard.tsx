import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING, RowGroup } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { updatePreferences } from '@/store/preferences.store';

import type { SetupStep } from '../hooks/use-setup-steps';

export function SetupCard({ steps }: { steps: SetupStep[] }): ReactNode {
  const navigation = useNavigation();
  const doneCount = steps.filter((step) => step.isDone).length;
  return (
    <RowGroup>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            Set up your book
          </Text>
          <Text variant="caption">
            {doneCount} of {steps.length} done
          </Text>
        </View>
        <IconButton
          icon="close"
          label="Dismiss set-up"
          variant="plain"
          onPress={() => updatePreferences({ isSetupCardDismissed: true })}
        />
      </View>
      {steps.map(({ title, icon, routeName, isDone }) => (
        <ListRow
          key={routeName}
          title={title}
          titleColor={isDone ? 'textMuted' : 'text'}
          value={isDone ? 'Done' : undefined}
          leading={isDone ? <IconTile icon="checkmark" tone="success" /> : <IconTile icon={icon} />}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: CARD_PADDING, paddingRight: 0 },
  titles: { flex: 1 },
});
