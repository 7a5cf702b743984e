import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { AmountField } from '@/components/AmountField';
import { Columns } from '@/components/Columns';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';
import { DateField } from '@/components/PickerField';
import { QueryScreen } from '@/components/QueryScreen';
import { findExpense, listRecentCategories } from '@/database/expense.repository';
import type { LocalDate } from '@/domain/date';
import type { Expense } from '@/domain/expense';
import { createExpenseFormSchema, listCategoryOptions } from '@/domain/expense-form';
import { formatAmountInput } from '@/domain/money';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useEditor } from '@/hooks/use-editor';
import { useEnvironment } from '@/hooks/use-environment';
import { useServiceContext } from '@/hooks/use-service-context';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { deleteExpense, saveExpense } from '@/services/expense.service';
import { showUndoSnackbar } from '@/store/snackbar.store';
import type { RootScreenProps } from '@/types/navigation';

import { CategoryField } from '../components/CategoryField';

interface ExpenseEditorProps {
  expense?: Expense;
  initialDate: LocalDate;
  categories: string[];
}

function DeleteExpenseButton({
  expense,
  onDeleted,
}: {
  expense: Expense;
  onDeleted: () => void;
}): ReactNode {
  const deletion = useServiceMutation(deleteExpense);
  const restoration = useServiceMutation((context) => saveExpense(context, expense, expense.id));

  function offerUndo(): void {
    onDeleted();
    showUndoSnackbar('Expense deleted', () => restoration.mutate());
  }

  return (
    <IconButton
      icon="trash-outline"
      label="Delete expense"
      isDisabled={deletion.isPending}
      onPress={() => deletion.mutate(expense.id, { onSuccess: offerUndo })}
    />
  );
}

function ExpenseEditor({ expense, initialDate, categories }: ExpenseEditorProps): ReactNode {
  const { toast } = useServiceContext();
  const { decimalSeparator } = useEnvironment().locale;
  const form = useForm({
    resolver: zodResolver(createExpenseFormSchema(decimalSeparator, categories)),
    defaultValues: expense
      ? { ...expense, amount: formatAmountInput(expense.amount, decimalSeparator) }
      : { date: initialDate, amount: '', category: '', note: '' },
  });
  const { field: dateField } = useController({ control: form.control, name: 'date' });
  const editor = useEditor({
    form,
    save: (context, input) => saveExpense(context, input, expense?.id),
    onSaved: () => toast.show('Expense saved'),
  });

  return (
    <FormScreen
      title={expense ? 'Edit expense' : 'New expense'}
      saveLabel="Save expense"
      submission={editor}
      actions={expense && <DeleteExpenseButton expense={expense} onDeleted={editor.closeEditor} />}
    >
      <Columns minColumnWidth={150}>
        <AmountField form={form} name="amount" label="Amount" autoFocus={!expense} />
        <DateField label="Date" value={dateField.value} onChange={dateField.onChange} />
      </Columns>
      <CategoryField form={form} categories={categories} />
      <FormTextField
        form={form}
        name="note"
        label="Note"
        placeholder="What was it for?"
        multiline
      />
    </FormScreen>
  );
}

export function ExpenseEditorScreen({
  route: { params },
}: RootScreenProps<'ExpenseEditor'>): ReactNode {
  const query = useDatabaseQuery(
    ['expenseEditor', params],
    async (reader): Promise<ExpenseEditorProps | null> => {
      const categories = listCategoryOptions(await listRecentCategories(reader));
      if ('date' in params) return { initialDate: params.date, categories };
      const expense = await findExpense(reader, params.expenseId);
      return expense && { expense, initialDate: expense.date, categories };
    },
  );
  return <QueryScreen query={query}>{(props) => <ExpenseEditor {...props} />}</QueryScreen>;
}
