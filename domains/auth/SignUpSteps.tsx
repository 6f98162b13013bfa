import { View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Column, Row } from '@/components/base/Stack';
import { radii } from '@/tokens/layout';
import { useColors } from '@/tokens/theme';

const steps = [1, 2, 3];

/** Progress through a new college's email, account and institution. */
export function SignUpSteps({ currentStep }: { currentStep: number }) {
  const colors = useColors();
  return (
    <Column gap="sm">
      <Row aria-hidden gap="xs">
        {steps.map((step) => (
          <View
            key={step}
            style={{
              flex: 1,
              height: 6,
              borderRadius: radii.pill,
              backgroundColor: step <= currentStep ? colors.primaryFill : colors.border,
            }}
          />
        ))}
      </Row>
      <AppText variant="captionStrong" color="muted">
        Step {currentStep} of {steps.length}
      </AppText>
    </Column>
  );
}
