import { DefaultTheme } from "@react-navigation/native";
import { colors } from "../constants/theme";

export const containerOptions = {
  theme: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, primary: colors.accent, background: colors.page },
  },
  documentTitle: { formatter: (): string => "Shelfpark" },
};
