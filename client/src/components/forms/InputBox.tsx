import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { usePalette } from "../../hooks/useTheme";

// No line height, which on iOS pushes a single line of text off centre.
const SINGLE_LINE = "min-h-[44px] py-1 text-[length:1rem]";

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  before?: ReactNode;
  after?: ReactNode;
}

export function InputBox({ before, after, onBlur, ...props }: InputBoxProps): ReactNode {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View
      className={`flex-row items-center rounded-md border-2 bg-panel ${focused ? "border-accent" : "border-panel"}`}
    >
      {before}
      <TextInput
        className={`min-w-0 flex-1 px-3 text-ink web:outline-none ${props.multiline ? "min-h-32 py-2.5 text-base" : SINGLE_LINE}`}
        placeholderTextColor={palette.inkSoft}
        textAlignVertical={props.multiline ? "top" : "center"}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {after}
    </View>
  );
}
