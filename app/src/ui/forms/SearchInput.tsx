import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonText, useText } from '../../i18n';
import { Touchable } from '../actions/Touchable';
import { Icon } from '../content/Icon';
import { height } from '../theme';
import { Input, type InputProps } from './Input';

interface Props extends Omit<InputProps, 'onChange'> {
  value: string;
  onChange: (value: string) => void;
}

export function SearchInput({ onChange, ...input }: Props): ReactNode {
  const text = useText(commonText);
  return (
    <View>
      <Input
        placeholder={input.label}
        enterKeyHint="search"
        autoCorrect={false}
        autoComplete="off"
        maxLength={100}
        onChangeText={onChange}
        style={styles.input}
        {...input}
      />
      <View style={[styles.end, styles.lens]}>
        <Icon glyph={Search} tone="muted" size={22} />
      </View>
      {input.value !== '' && (
        <Touchable
          label={text.clear}
          onPress={() => onChange('')}
          style={[styles.end, styles.clear]}
        >
          <Icon glyph={X} tone="muted" size={22} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: height.touch },
  end: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: height.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  lens: { left: 0, pointerEvents: 'none' },
  clear: { right: 0 },
});
