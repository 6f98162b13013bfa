import Copy from 'lucide-react-native/icons/copy';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Share from 'lucide-react-native/icons/share';

import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Stack';
import { Button } from '@/components/controls/Button';
import { useAction } from '@/components/feedback/useAction';
import { ScrollScreen } from '@/components/layout/Screen';
import { useServices } from '@/core/device/ServicesContext';

import { SecretText } from './SecretText';
import { TwoStepHeading } from './TwoStepHeading';
import { useCopyText } from './useCopyText';

/** The server keeps only hashes, so this is the one time that `codes` can be shown. */
export function RecoveryCodesScreen({ codes, onDone }: { codes: string[]; onDone: () => void }) {
  const { documents } = useServices();
  const codeLines = codes.join('\n');
  const content = `Rostra recovery codes. Each works once.\n\n${codeLines}\n`;
  const copyCodes = useCopyText(content, 'Codes copied');
  const share = useAction(() =>
    documents.shareFile({ name: 'Rostra recovery codes.txt', content, mimeType: 'text/plain' }),
  );

  return (
    <ScrollScreen footer={<Button label="I’ve saved them" onPress={onDone} />}>
      <TwoStepHeading
        icon={LifeBuoy}
        title="Save your recovery codes"
        message="If you lose your phone, each code signs you in once. Keep them somewhere else: they aren’t shown again."
      />
      <Card>
        <SecretText text={codeLines} />
        <Row gap="sm">
          <Button compact grow variant="tinted" icon={Copy} label="Copy" onPress={copyCodes} />
          <Button compact grow variant="tinted" icon={Share} label="Save" isBusy={share.isBusy} onPress={share.run} />
        </Row>
      </Card>
    </ScrollScreen>
  );
}
