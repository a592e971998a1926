import { selectionAsync } from 'expo-haptics';
import { useOptimistic, useTransition, type ReactElement } from 'react';
import { Switch as NativeSwitch, StyleSheet } from 'react-native';

import { useTheme } from '@/context/ThemeProvider';

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function Switch({ label, value, onChange }: SwitchProps): ReactElement {
  const { colors } = useTheme();
  // A native switch reverts to `value` on the next render, which precedes the end of the write.
  const [displayedValue, setDisplayedValue] = useOptimistic(value);
  const [, startTransition] = useTransition();

  function handleChange(nextValue: boolean): void {
    void selectionAsync();
    startTransition(async () => {
      setDisplayedValue(nextValue);
      await onChange(nextValue);
    });
  }

  return (
    <NativeSwitch
      accessibilityLabel={label}
      hitSlop={10}
      value={displayedValue}
      onValueChange={handleChange}
      thumbColor={colors.onHero}
      trackColor={{ false: colors.switchOff, true: colors.switchOn }}
      ios_backgroundColor={colors.switchOff}
      style={styles.switch}
    />
  );
}

// On iOS, React Native aligns a switch to the top of its row by default.
const styles = StyleSheet.create({ switch: { alignSelf: 'center' } });
