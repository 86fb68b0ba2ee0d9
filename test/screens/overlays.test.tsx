import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from "@testing-library/react-native";
import { ScrollView, TextInput } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";

import {
  DarkOverlay,
  DarkOverlayHeader,
} from "@/components/layout/DarkOverlay";
import { OverlayHost } from "@/components/root/OverlayHost";
import { Button } from "@/components/ui/Button";
import { Overlay } from "@/components/ui/Overlay";
import { Sheet } from "@/components/ui/Sheet";
import type { Toast } from "@/context/OverlayContext";
import { useToast } from "@/hooks/useToast";
import { spyOnHardwareBack } from "@/test/support/spyOnHardwareBack";

describe("Android's back button", () => {
  test("closes only the topmost sheet", async () => {
    const pressHardwareBack = spyOnHardwareBack();
    const [closeLowerSheet, closeUpperSheet] = [jest.fn(), jest.fn()];
    render(
      <OverlayHost>
        <Sheet title="Invite" onClose={closeLowerSheet} />
        <Sheet title="Role" onClose={closeUpperSheet} />
      </OverlayHost>,
    );

    await pressHardwareBack();

    expect(closeUpperSheet).toHaveBeenCalledTimes(1);
    expect(closeLowerSheet).not.toHaveBeenCalled();
  });

  test("does not reach a sheet that opened below an urgent overlay", async () => {
    const pressHardwareBack = spyOnHardwareBack();
    const closeSheet = jest.fn();
    render(
      <OverlayHost>
        <Overlay isUrgent />
        <Sheet title="Not confirmed" onClose={closeSheet} />
      </OverlayHost>,
    );

    const isConsumed = await pressHardwareBack();

    expect(isConsumed).toBe(true);
    expect(closeSheet).not.toHaveBeenCalled();
  });
});

test("a sheet scrolls to its focused input once the keyboard is shown", () => {
  render(<Sheet title="Invite" onClose={jest.fn()} />, {
    wrapper: OverlayHost,
  });
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(16, 300, 358, 52),
  });
  const [, handleKeyboardShown] = jest.mocked(KeyboardEvents.addListener).mock
    .lastCall!;

  handleKeyboardShown();

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 252 });
});

describe("a sheet's scroll cue", () => {
  function renderSheet(contentHeight: number) {
    render(<Sheet title="Invite" onClose={jest.fn()} />, {
      wrapper: OverlayHost,
    });
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    fireEvent(scrollView, "layout", {
      nativeEvent: { layout: { height: 400 } },
    });
    fireEvent(scrollView, "contentSizeChange", 390, contentHeight);
    return scrollView;
  }

  test("shows while content lies below", () => {
    renderSheet(600);

    expect(screen.getByTestId("scroll-cue")).toBeOnTheScreen();
  });

  test("is absent when the content fits", () => {
    renderSheet(400);

    expect(screen.queryByTestId("scroll-cue")).not.toBeOnTheScreen();
  });

  test("hides at the end of the content", () => {
    const scrollView = renderSheet(600);

    fireEvent.scroll(scrollView, {
      nativeEvent: { contentOffset: { y: 200 } },
    });

    expect(screen.queryByTestId("scroll-cue")).not.toBeOnTheScreen();
  });
});

describe("a toast", () => {
  function ToastButton({ toast }: { toast: Toast }) {
    const showToast = useToast();
    return <Button label="Save" onPress={() => showToast(toast)} />;
  }

  function renderToast(toast: Toast) {
    render(<ToastButton toast={toast} />, { wrapper: OverlayHost });
    fireEvent.press(screen.getByText("Save"));
  }

  test("does not cover an urgent overlay", () => {
    renderToast({ message: "Not saved", tone: "danger" });

    screen.rerender(<Overlay isUrgent />);

    expect(screen.queryByText("Not saved")).not.toBeOnTheScreen();
  });

  test("does not expire while an urgent overlay hides it", () => {
    renderToast({ message: "Not saved", tone: "danger" });
    screen.rerender(<Overlay isUrgent />);
    act(() => jest.advanceTimersByTime(60_000));

    screen.rerender(<></>);

    expect(screen.getByText("Not saved")).toBeVisible();
  });

  test("shows once, in the topmost sheet", () => {
    renderToast({ message: "Not saved", tone: "danger" });

    screen.rerender(
      <>
        <Sheet title="Invite" onClose={jest.fn()} />
        <Sheet title="Role" onClose={jest.fn()} />
      </>,
    );

    expect(
      screen.getByText("Not saved", { includeHiddenElements: true }),
    ).toBeVisible();
  });

  test("is laid out inside a full-screen overlay", () => {
    renderToast({ message: "Caption saved" });

    screen.rerender(
      <DarkOverlay accessibilityLabel="Photo viewer" onClose={jest.fn()}>
        <DarkOverlayHeader
          title="1 of 4"
          closeLabel="Close"
          onClose={jest.fn()}
        />
      </DarkOverlay>,
    );

    expect(
      within(screen.getByLabelText("Photo viewer")).getByText("Caption saved"),
    ).toBeVisible();
  });

  test("outlasts the sheet that showed it", () => {
    renderToast({ message: "Saved" });
    screen.rerender(<Sheet title="Invite" onClose={jest.fn()} />);

    screen.rerender(<></>);

    expect(screen.getByText("Saved")).toBeVisible();
  });

  test("is dismissed without running its action", () => {
    const action = { label: "Undo", onPress: jest.fn() };
    renderToast({ message: "Stop removed", action });

    fireEvent.press(screen.getByLabelText("Dismiss message"));

    expect(screen.queryByText("Stop removed")).not.toBeOnTheScreen();
    expect(action.onPress).not.toHaveBeenCalled();
  });
});
