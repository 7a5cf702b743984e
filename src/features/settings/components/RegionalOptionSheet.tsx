import { useState, type ReactNode } from 'react';

import { CardList } from '@/components/CardList';
import { CheckRow } from '@/components/CheckRow';
import { Field } from '@/components/Field';
import { NoSearchResults } from '@/components/NoSearchResults';
import { ListSheet } from '@/components/overlay/Sheet';
import { SearchField } from '@/components/SearchField';
import { searchRegionalOptions, type RegionalOption } from '@/domain/regional-options';
import { spacing } from '@/theme/metrics';

interface RegionalOptionSheetProps<Code extends string> {
  title: string;
  searchLabel: string;
  /** Says what the choice affects. */
  hint: string;
  listOptions: () => RegionalOption<Code>[];
  selectedCode: Code;
  onSelect: (code: Code) => void;
  onClose: () => void;
}

export function RegionalOptionSheet<Code extends string>({
  title,
  searchLabel,
  hint,
  listOptions,
  selectedCode,
  onSelect,
  onClose,
}: RegionalOptionSheetProps<Code>): ReactNode {
  const [options] = useState(listOptions);
  const [searchText, setSearchText] = useState('');

  function selectCode(code: Code): void {
    if (code !== selectedCode) onSelect(code);
    onClose();
  }

  return (
    <ListSheet
      title={title}
      onClose={onClose}
      controls={
        <Field hint={hint}>
          <SearchField label={searchLabel} value={searchText} onChange={setSearchText} />
        </Field>
      }
    >
      <CardList
        items={searchRegionalOptions(options, searchText, selectedCode)}
        getKey={({ code }) => code}
        renderRow={({ code, name, label }) => (
          <CheckRow
            role="radio"
            title={name}
            value={label}
            isChecked={code === selectedCode}
            onPress={() => selectCode(code)}
          />
        )}
        emptyState={<NoSearchResults searchText={searchText} />}
        scrollResetKey={searchText}
        bottomPadding={spacing.md}
      />
    </ListSheet>
  );
}
