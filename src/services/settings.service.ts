import { updateSettings } from '@/database/settings.repository';
import type { Settings } from '@/domain/settings';

import { runEdit, type ServiceContext } from './service-context';

export function changeSettings(context: ServiceContext, changes: Partial<Settings>): Promise<void> {
  return runEdit(context, (transaction) => updateSettings(transaction, changes));
}
