import { seedEntitlement } from '../../test/builders/clients';
import { createTestContext } from '../../test/test-context';
import { getSubscription, refreshEntitlement, StoreError } from './subscription.service';

describe('refreshEntitlement', () => {
  it.each(['refused', 'unresponsive'])(
    'keeps the last entitlement when the store is %s',
    async (behavior) => {
      jest.useFakeTimers();
      const context = await createTestContext();
      await seedEntitlement(context, { active: true, expiresAt: null });
      context.billing.setBehavior(behavior);

      await Promise.all([
        expect(refreshEntitlement(context)).rejects.toThrow(StoreError),
        jest.advanceTimersByTimeAsync(10_000),
      ]);

      expect(await getSubscription(context.database.reader, context.clock.getNow())).toMatchObject({
        status: 'active',
      });
    },
  );
});
