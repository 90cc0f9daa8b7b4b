import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Heading, Row, Strong, TOUCH_SIZE } from '../Primitives';
import { Stepper, type StepperProps } from './Stepper';

const Head = styled(Row)`
  flex-wrap: wrap;
  justify-content: space-between;
  margin-bottom: 4px;
`;

const styles = StyleSheet.create({ slider: { height: TOUCH_SIZE } });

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
        <Slider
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
