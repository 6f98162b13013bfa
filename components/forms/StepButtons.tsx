import { Row } from '../base/Stack';
import { Button } from '../controls/Button';
import { useAndroidBack } from '../layout/useAndroidBack';
import { useHasLargeText } from '../layout/useHasLargeText';

type Props = {
  nextLabel: string;
  isBusy: boolean;
  onNext: () => void;
  /** Omit it on the first step. Android's back button calls it too. */
  onPrevious?: () => void;
};

/** The footer of a form with steps. */
export function StepButtons({ nextLabel, isBusy, onNext, onPrevious }: Props) {
  useAndroidBack(isBusy ? undefined : onPrevious);
  const hasLargeText = useHasLargeText();
  return (
    <Row wrap gap="sm" align="stretch">
      {onPrevious && (
        <Button grow={hasLargeText} variant="tinted" label="Previous" disabled={isBusy} onPress={onPrevious} />
      )}
      <Button grow label={nextLabel} isBusy={isBusy} onPress={onNext} />
    </Row>
  );
}
