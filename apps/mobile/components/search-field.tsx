import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from './button';
import { useControlStyles } from './fields/field-frame';
import { Icon } from './icon';
import { makeStyles, space, TARGET, useTheme } from './theme';

interface SearchFieldProps extends Omit<TextInputProps, 'onChange'> {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange, ...rest }: SearchFieldProps) {
  const { t } = useTranslation('kit');
  const control = useControlStyles();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.frame}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        {...rest}
        style={[control.box, control.text, styles.input]}
      />
      <View style={styles.lens}>
        <Icon icon={Search} size={18} tone="muted" />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton
            icon={X}
            label={t('clearSearch')}
            variant="text"
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

/** The value once it has stopped changing, so that a search is not sent for every letter. */
export function useDebounced<Value>(value: Value, delayMs = 200): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}

const useStyles = makeStyles(() => ({
  frame: { justifyContent: 'center' },
  input: { minHeight: 48, paddingHorizontal: TARGET },
  lens: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 2 },
}));
