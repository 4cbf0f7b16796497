import { expect, jest, test } from "@jest/globals";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { dayAgo } from "../../utils/days";
import { DayInput } from "./DayInput";

jest.mock("../../components/Icon", () => ({ Icon: () => null }));
const openDialog = jest.spyOn(DateTimePickerAndroid, "open").mockReturnValue();

function openCalendar(os, value) {
  jest.replaceProperty(Platform, "OS", os);
  const onChange = jest.fn();
  render(<DayInput label="Sale date" value={value} onChange={onChange} />);
  fireEvent.press(screen.getByRole("button", { name: /^Sale date/ }));
  return onChange;
}

test.each([
  ["ios", () => screen.UNSAFE_getByType(DateTimePicker).props],
  ["android", () => openDialog.mock.lastCall[0]],
])("the calendar of %s starts at and gives the device's own day", (os, calendar) => {
  const onChange = openCalendar(os, "2026-03-31");
  expect(calendar().value).toEqual(new Date(2026, 2, 31));
  calendar().onValueChange({}, new Date(2025, 11, 31, 23, 59));
  expect(onChange).toHaveBeenLastCalledWith("2025-12-31");
});

test("on iOS an empty field takes the day that its calendar marks", () => {
  expect(openCalendar("ios", "")).toHaveBeenCalledWith(dayAgo(0));
});
