import Slider, { type SliderProps } from '@react-native-community/slider';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Heading, Row, Strong, TOUCH_SIZE } from '../Primitives';
import { Stepper, type StepperProps } from './Stepper';
import { endsDoubleTap } from './Touchable';

const Head = styled(Row)`
  flex-wrap: wrap;
  justify-content: space-between;
  margin-bottom: 4px;
`;

const styles = StyleSheet.create({ slider: { height: TOUCH_SIZE } });

/** The native thumb follows any touch, so the slider that a double tap spills onto is replaced. */
function GuardedSlider({
  onValueChange,
  ...props
}: Omit<SliderProps, 'ref'>): ReactElement {
  const spills = useRef(0);
  const [replacements, setReplacements] = useState(0);
  return (
    <View
      onStartShouldSetResponderCapture={touch => {
        const spilt = endsDoubleTap(touch);
        if (spilt) {
          setReplacements(++spills.current);
        }
        return spilt;
      }}
    >
      <Slider
        key={replacements}
        {...props}
        onValueChange={value =>
          spills.current === replacements && onValueChange?.(value)
        }
      />
    </View>
  );
}

interface Props extends StepperProps {
  /** The value with its unit. */
  valueText: string;
  /** No heading, where the screen shows the value itself. */
  bare?: boolean;
}

export function NumberSlider({
  valueText,
  bare,
  ...props
}: Props): ReactElement {
  const { label, value, range, step = 1, onChange } = props;
  const theme = useTheme();
  return (
    <View>
      {!bare && (
        <Head>
          <Heading>{label}</Heading>
          <Strong>{valueText}</Strong>
        </Head>
      )}
      <Stepper {...props}>
        <GuardedSlider
          style={styles.slider}
          // The native slider reads only these two, and the web one only the aria props.
          accessibilityLabel={label}
          accessibilityValue={{ text: valueText }}
          aria-label={label}
          aria-valuemin={range.min}
          aria-valuemax={range.max}
          aria-valuenow={Math.round(value)}
          aria-valuetext={valueText}
          value={value}
          minimumValue={range.min}
          maximumValue={range.max}
          step={step}
          tapToSeek
          onValueChange={onChange}
          minimumTrackTintColor={theme.accent}
          maximumTrackTintColor={theme.outline}
          thumbTintColor={theme.accent}
        />
      </Stepper>
    </View>
  );
}
