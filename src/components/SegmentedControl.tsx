import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
  /** True inside a card or a sheet. */
  isInset?: boolean;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  isInset = false,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="tablist"
      className={`flex-row flex-wrap rounded-control p-1 ${isInset ? 'bg-screen' : 'bg-card'}`}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{top: 4, bottom: 4}}
            onPress={() => onChange(option.value)}
            className={`min-h-10 max-w-full grow items-center justify-center rounded-inner px-3 ${isSelected ? 'bg-accent-tint' : ''}`}>
            <Text
              variant="label"
              tone={isSelected ? 'accent' : 'muted'}
              className="text-center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
