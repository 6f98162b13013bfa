import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';

import { IconTile } from '@/components/base/IconTile';
import { Column, Row } from '@/components/base/Stack';
import { SwitchRow } from '@/components/controls/SwitchRow';
import { useAction } from '@/components/feedback/useAction';
import { useToast } from '@/components/overlays/Toast';
import { useServices } from '@/core/device/ServicesContext';
import { useBiometricUnlock } from '@/domains/auth/useBiometricUnlock';

import { useDeviceStatus } from './useDeviceStatus';

export function BiometricRow() {
  const { biometrics } = useServices();
  const showToast = useToast();
  const { isEnabled, setEnabled } = useBiometricUnlock();
  const isUnavailable = useDeviceStatus(biometrics.isAvailable) === false;
  // Turning it on proves that unlocking works, so nobody locks themselves out.
  const toggle = useAction(async (shouldEnable: boolean) => {
    if (!shouldEnable || (await biometrics.authenticate('Turn on biometric unlock'))) await setEnabled(shouldEnable);
    else showToast({ tone: 'neutral', message: 'Not confirmed, so biometric unlock stays off' });
  });

  return (
    <Row style={{ paddingHorizontal: 14, paddingVertical: 9 }}>
      <IconTile icon={FingerprintPattern} />
      <Column grow>
        <SwitchRow
          label="Biometric unlock"
          detail={isUnavailable ? 'Set up a face or fingerprint on this phone first' : 'Use your face or fingerprint'}
          value={isEnabled}
          disabled={isUnavailable && !isEnabled}
          onChange={toggle.run}
        />
      </Column>
    </Row>
  );
}
