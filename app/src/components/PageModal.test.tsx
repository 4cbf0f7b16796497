import { expect, jest, test } from "@jest/globals";
import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { render, screen } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { PageModal } from "./PageModal";
import { ToastProvider } from "./Toast";

jest.mock("./Icon", () => ({ Icon: () => null }));

test("a page opened from a tab covers the tab bar, and so keeps clear of the home bar itself", () => {
  render(
    <SafeAreaInsetsContext value={{ top: 59, bottom: 34, left: 0, right: 0 }}>
      <ToastProvider>
        <BottomTabBarHeightContext value={92}>
          <PageModal title="Country" onClose={jest.fn()}>
            {null}
          </PageModal>
        </BottomTabBarHeightContext>
      </ToastProvider>
    </SafeAreaInsetsContext>,
  );
  expect(JSON.stringify(screen.toJSON())).toContain('"paddingBottom":34');
});
