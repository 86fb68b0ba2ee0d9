import { zodResolver } from "@hookform/resolvers/zod";
import {
  act,
  render,
  renderHook,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { useForm } from "react-hook-form";

import { DateTimeField } from "@/components/form/DateTimeField";
import { AdaptersContext } from "@/context/AdaptersContext";
import { dateRangeSchema } from "@/lib/format/dateRanges";
import { setDisplayTimeZone } from "@/lib/format/displayTimeZone";
import { FakeServer } from "@/test/fake-server/FakeServer";
import { createInMemoryAdapters } from "@/test/support/createInMemoryAdapters";
import {
  cancelDatePicker,
  confirmDatePicker,
} from "@/test/support/FakeDateTimePicker";
import { pressButton } from "@/test/support/pressButton";

const INITIAL_VALUE = "2027-01-08";
const LATE_EVENING = new Date(2027, 0, 9, 23, 30);

async function openPicker(mode: "date" | "datetime") {
  const form = renderHook(() =>
    useForm({ defaultValues: { date: INITIAL_VALUE } }),
  ).result.current;
  render(
    <AdaptersContext value={createInMemoryAdapters(new FakeServer())}>
      <DateTimeField
        control={form.control}
        name="date"
        label="Date"
        mode={mode}
      />
    </AdaptersContext>,
  );
  await pressButton(/^Date/);
  return form;
}

afterEach(() => setDisplayTimeZone(undefined));

test.each([
  ["date", "2027-01-09"],
  ["datetime", LATE_EVENING.toISOString()],
] as const)(
  "a %s field stores the picked date as %s",
  async (mode, expectedValue) => {
    const form = await openPicker(mode);

    await confirmDatePicker(LATE_EVENING);

    expect(form.getValues("date")).toBe(expectedValue);
  },
);

test("a time is picked in the company's time zone", async () => {
  setDisplayTimeZone("America/Chicago");
  const form = await openPicker("datetime");

  await confirmDatePicker(LATE_EVENING);

  expect(form.getValues("date")).toBe("2027-01-10T05:30:00.000Z");
});

test("canceling the picker keeps the value", async () => {
  const form = await openPicker("date");

  await cancelDatePicker();

  expect(form.getValues("date")).toBe(INITIAL_VALUE);
});

test("a corrected first day clears the error of the last day", async () => {
  const { control, handleSubmit } = renderHook(() =>
    useForm({
      resolver: zodResolver(dateRangeSchema),
      defaultValues: { start_date: "2027-02-01", end_date: "2027-01-20" },
    }),
  ).result.current;
  render(
    <AdaptersContext value={createInMemoryAdapters(new FakeServer())}>
      <DateTimeField
        control={control}
        name="start_date"
        dependentName="end_date"
        label="First day"
        mode="date"
      />
      <DateTimeField
        control={control}
        name="end_date"
        label="Last day"
        mode="date"
      />
    </AdaptersContext>,
  );
  await act(() => handleSubmit(jest.fn())());
  await screen.findByText(/can’t be before/);

  await pressButton(/^First day/);
  await confirmDatePicker(LATE_EVENING);

  await waitFor(() => expect(screen.queryByText(/can’t be before/)).toBeNull());
});
