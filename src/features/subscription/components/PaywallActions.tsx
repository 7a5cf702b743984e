import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/Button';
import { useLinkOpener } from '@/hooks/use-link-opener';

import type { Purchase } from '../hooks/use-purchase';

interface PaywallActionsProps {
  isSubscribed: boolean;
  purchase: Purchase;
}

const STORE_SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

export function PaywallActions({ isSubscribed, purchase }: PaywallActionsProps): ReactNode {
  const navigation = useNavigation();
  const { openLink } = useLinkOpener();
  const offer = purchase.offerQuery.data;

  if (isSubscribed || offer === null) {
    return (
      <>
        <Button label="Continue" onPress={navigation.goBack} />
        {isSubscribed && (
          <Button
            label="Manage subscription"
            variant="secondary"
            onPress={() => openLink(STORE_SUBSCRIPTIONS_URL)}
          />
        )}
      </>
    );
  }
  return (
    <>
      <Button
        label="Subscribe"
        isBusy={purchase.isPurchasing}
        isDisabled={offer === undefined || purchase.isRestoring}
        onPress={purchase.startPurchase}
      />
      <Button
        label="Restore purchases"
        variant="secondary"
        isBusy={purchase.isRestoring}
        isDisabled={purchase.isPurchasing}
        onPress={purchase.startRestore}
      />
    </>
  );
}
