import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Tone } from '../Palettes';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

// Plain styles, because a list draws many rows at once.
const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 8,
    borderBottomWidth: 1,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    minHeight: 64,
    padding: 8,
    paddingLeft: 16,
  },
  words: { flex: 1 },
  title: { fontSize: 20, fontWeight: '500', textAlign: 'left' },
  detail: { fontSize: 16, textAlign: 'left' },
});

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  details?: (string | undefined)[];
  icon?: IconName;
  iconTone?: Tone;
  highlighted?: boolean;
  /** A button of its own at the row's end. */
  action?: ReactNode;
}

export function ListRow({
  title,
  details = [],
  icon,
  iconTone = 'accent',
  highlighted = false,
  action,
  ...props
}: Props): ReactElement {
  const theme = useTheme();
  const backgroundColor = highlighted ? theme.panel : theme.page;
  return (
    <View
      style={[styles.line, { backgroundColor, borderColor: theme.divider }]}
    >
      <Touchable {...props} style={styles.main}>
        {icon && <Icon name={icon} tone={iconTone} />}
        <View style={styles.words}>
          <Text style={[styles.title, { color: theme.text }]}>{title}</Text>
          {details.map((detail, i) =>
            detail ? (
              <Text key={i} style={[styles.detail, { color: theme.dim }]}>
                {detail}
              </Text>
            ) : null,
          )}
        </View>
      </Touchable>
      {action}
    </View>
  );
}
