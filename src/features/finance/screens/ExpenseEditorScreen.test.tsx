import { screen } from '@testing-library/react-native';

import { findExpense } from '@/database/expense.repository';
import type { ExpenseInput } from '@/domain/expense-form';

import { seedExpense } from '../../../../test/builders/expenses';
import { createDevice, renderApp } from '../../../../test/render-app';
import { fillField, openTab, pressButton, pressControl } from '../../../../test/user-actions';

async function openNewExpenseEditor() {
  const device = await renderApp();
  await openTab('Finance');
  await pressButton('Add expense');
  return device;
}

async function openRentEditor(changes: Partial<ExpenseInput> = {}) {
  const device = await createDevice();
  const expenseId = await seedExpense(device, changes);
  await renderApp(device);
  await openTab('Finance');
  await pressButton(/^Rent/);
  return { device, expenseId };
}

async function saveCustomCategory(category: string) {
  await fillField('Amount', '8');
  await pressControl('radio', 'Custom');
  await fillField('Category name', category);
  await pressButton('Save expense');
}

describe('ExpenseEditorScreen', () => {
  it.each([
    ['', 'Enter an amount'],
    ['0', 'Enter more than 0'],
    ['-5', "The amount can't be negative"],
  ])('rejects the amount "%s"', async (amountText, expectedMessage) => {
    await openNewExpenseEditor();
    await fillField('Amount', amountText);

    await pressButton('Save expense');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('requires a category', async () => {
    await openNewExpenseEditor();
    await fillField('Amount', '5');

    await pressButton('Save expense');

    expect(await screen.findByText('Choose or enter a category')).toBeOnTheScreen();
  });

  it('suggests a custom category for the next expense', async () => {
    await openNewExpenseEditor();
    await saveCustomCategory('Laundry');

    await pressButton('Add expense');

    expect(await screen.findByRole('radio', { name: 'Laundry' })).toBeOnTheScreen();
  });

  it('uses the existing spelling of a typed category', async () => {
    await openNewExpenseEditor();

    await saveCustomCategory(' rent ');

    expect(await screen.findByRole('button', { name: 'Rent, Today, £8' })).toBeOnTheScreen();
  });

  it('saves an amount with a decimal comma', async () => {
    await openRentEditor();

    await fillField('Amount', '12,50');
    await pressButton('Save expense');

    expect(await screen.findByLabelText('Expenses, £12.50')).toBeOnTheScreen();
  });

  it('keeps every value on a save without changes', async () => {
    const expectedValues = {
      date: '2027-01-03',
      amount: 125050,
      category: 'Rent',
      note: 'Chair\nand mirror',
    };
    const { device, expenseId } = await openRentEditor(expectedValues);

    await pressButton('Save expense');

    expect(await findExpense(device.database.reader, expenseId)).toMatchObject(expectedValues);
  });

  it('deletes the expense', async () => {
    await openRentEditor();

    await pressButton('Delete expense');

    expect(await screen.findByLabelText('Expenses, £0')).toBeOnTheScreen();
  });

  it('restores a deleted expense on Undo', async () => {
    await openRentEditor();
    await pressButton('Delete expense');

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: 'Rent, Today, £120' })).toBeOnTheScreen();
  });
});
