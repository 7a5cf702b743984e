import { createFakeDependencies } from './fake-dependencies';

const FIRE_AT = '2027-01-12T12:00:00.000Z';

describe('createFakeNotifier', () => {
  it('drops notifications above 64 without an error, as iOS does', async () => {
    const { notifier } = createFakeDependencies();

    for (let index = 0; index < 70; index++) {
      await notifier.schedule(`note-${index}`, new Date(FIRE_AT), 'Gym', '');
    }

    expect(await notifier.listScheduledIds()).toHaveLength(64);
  });

  it.each([
    { permission: 'granted', now: '2027-01-12T11:59:59Z', expectedCount: 0 },
    { permission: 'granted', now: FIRE_AT, expectedCount: 1 },
    { permission: 'denied', now: FIRE_AT, expectedCount: 0 },
  ] as const)(
    'shows $expectedCount at $now with permission $permission',
    async ({ permission, now, expectedCount }) => {
      const { clock, notifier } = createFakeDependencies();
      notifier.setPermission(permission);
      await notifier.schedule('note-1', new Date(FIRE_AT), 'Gym', '');

      clock.setNow(now);

      expect(notifier.fireDue()).toHaveLength(expectedCount);
    },
  );

  it('reports a launch tap to the first subscriber only', () => {
    const { notifier } = createFakeDependencies();
    const tappedIds: string[] = [];
    notifier.tapNotification('note-1');

    notifier.subscribeToTaps((id) => tappedIds.push(id));
    notifier.subscribeToTaps((id) => tappedIds.push(id));

    expect(tappedIds).toEqual(['note-1']);
  });
});
