import { useState, type ReactElement } from 'react';
import { PRIVACY_URL, TERMS_URL } from '../../config/app-identity';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { showErrorToast, showToast } from '../../ui/toast';
import { useApp } from '../use-app';

/** Restore, Terms and Privacy. */
export function StoreLinks(): ReactElement {
  const { premium, ports } = useApp();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchases(): Promise<void> {
    setIsRestoring(true);
    try {
      await premium.restore();
      if (premium.isPremium) showToast('Premium restored');
      else showErrorToast('No active purchase was found for this store account.');
    } catch {
      showErrorToast('Could not check your purchases. Check your connection and try again.');
    }
    setIsRestoring(false);
  }

  function openPage(url: string): void {
    ports.device.openUrl(url).catch(() => showErrorToast(`Could not open ${url}`));
  }

  return (
    <Row gap="none" justify="center" isWrapping>
      <Button
        label="Restore"
        accessibilityLabel="Restore purchases"
        variant="plain"
        isDisabled={isRestoring}
        onPress={() => void restorePurchases()}
      />
      <Button
        label="Terms"
        accessibilityLabel="Terms of use"
        variant="plain"
        onPress={() => openPage(TERMS_URL)}
      />
      <Button
        label="Privacy"
        accessibilityLabel="Privacy policy"
        variant="plain"
        onPress={() => openPage(PRIVACY_URL)}
      />
    </Row>
  );
}
