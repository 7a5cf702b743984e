import SimpleToast from 'react-native-simple-toast';

import type { Toast } from './toast';

export const deviceToast: Toast = {
  show: (message) => SimpleToast.show(message, SimpleToast.LONG),
};
