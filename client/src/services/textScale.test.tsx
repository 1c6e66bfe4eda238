import { act, render, screen } from "@testing-library/react-native";
import { Dimensions, StyleSheet, View } from "react-native";
import { AppText } from "../components/text/AppText";
import { Icon } from "../components/text/Icon";
import { usePreferences } from "../stores/preferences";
import { loadPhoneStyles } from "../testing/phoneStyles";

test("on a phone, the chosen size reaches text and icons that are already drawn", async () => {
  loadPhoneStyles();
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  const Glyph = (props) => <View testID="glyph" {...props} />;
  render(
    <>
      <AppText size={16}>강좌</AppText>
      <Icon glyph={Glyph} size={20} />
    </>,
  );
  const sizes = () => {
    const { fontSize, lineHeight } = StyleSheet.flatten(screen.getByText("강좌").props.style);
    const glyph = screen.getByTestId("glyph", { includeHiddenElements: true });
    return [fontSize, lineHeight, glyph.props.width];
  };
  expect(sizes()).toEqual([16, 24, 20]);
  await act(() => usePreferences.setState({ textSize: "largest" }));
  expect(sizes()).toEqual([24, 36, 30]);
});
