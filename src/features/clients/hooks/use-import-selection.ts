import { useMemo, useState } from 'react';

import type { Client } from '@/domain/client';
import { classifyEntries, type ImportEntry, type ImportRow } from '@/domain/client-import';
import { normalizeSearchText } from '@/domain/search';
import { toggleItem } from '@/domain/selection';

interface ImportSelection {
  rows: ImportRow[];
  matchingRows: ImportRow[];
  selectedRows: ImportRow[];
  searchText: string;
  setSearchText: (searchText: string) => void;
  isSelected: (row: ImportRow) => boolean;
  toggleRow: (row: ImportRow) => void;
  /** Clears the selection or, when it is empty, selects the new rows that match the search. */
  toggleAllRows: () => void;
}

function listNewIndexes(rows: ImportRow[]): number[] {
  return rows.filter(({ status }) => status === 'new').map(({ rowIndex }) => rowIndex);
}

export function useImportSelection(
  entries: ImportEntry[],
  existingClients: Client[],
  isPreselected: boolean,
): ImportSelection {
  const rows = useMemo(
    () =>
      classifyEntries(entries, existingClients).map((row) => ({
        ...row,
        searchName: normalizeSearchText(row.input.name),
      })),
    [entries, existingClients],
  );
  const [searchText, setSearchText] = useState('');
  const [selectedIndexes, setSelectedIndexes] = useState(() =>
    isPreselected ? listNewIndexes(rows) : [],
  );
  const selectedIndexSet = new Set(selectedIndexes);
  const searchName = normalizeSearchText(searchText);
  const matchingRows = rows.filter((row) => row.searchName.includes(searchName));

  return {
    rows,
    matchingRows,
    selectedRows: rows.filter((row) => selectedIndexSet.has(row.rowIndex)),
    searchText,
    setSearchText,
    isSelected: (row) => selectedIndexSet.has(row.rowIndex),
    toggleRow: (row) => setSelectedIndexes(toggleItem(selectedIndexes, row.rowIndex)),
    toggleAllRows: () =>
      setSelectedIndexes(selectedIndexes.length > 0 ? [] : listNewIndexes(matchingRows)),
  };
}
