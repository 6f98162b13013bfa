import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { InputBox, type InputBoxProps } from '@/components/controls/InputBox';
import { spacing } from '@/tokens/layout';
import { typography } from '@/tokens/typography';

import { ListRow } from './ListRow';

type Props = InputBoxProps & {
  title: string;
  subtitle?: ReactNode;
  error?: string;
  /** At the default text size. */
  inputWidth: number;
  /** Focuses the next row's input. Omit it for the last row. */
  onNext?: () => void;
};

/** A row of a ListGroup with a short number to type, for filling a list from the keyboard. */
export function InputRow({ title, subtitle, error, inputWidth, onNext, ...inputProps }: Props) {
  const { fontScale } = useWindowDimensions();
  // The selection is applied some time after the focus, so in an empty input it would select the first keystrokes.
  const [hasTextToReplace, setHasTextToReplace] = useState(!!inputProps.value);
  return (
    <ListRow
      title={title}
      subtitle={
        error ? (
          <AppText role="alert" variant="captionStrong" color="danger">
            {error}
          </AppText>
        ) : (
          subtitle
        )
      }
      trailing={
        <View style={{ width: inputWidth * fontScale, maxWidth: '100%', marginVertical: -spacing.xs }}>
          <InputBox
            aria-label={title}
            hasError={!!error}
            keyboardType="decimal-pad"
            selectTextOnFocus={hasTextToReplace}
            onBlur={() => setHasTextToReplace(!!inputProps.value)}
            returnKeyType={onNext ? 'next' : 'done'}
            submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={onNext}
            style={{ textAlign: 'right', fontFamily: typography.bodyStrong.fontFamily }}
            {...inputProps}
          />
        </View>
      }
    />
  );
}
