import { QueryClient } from "@tanstack/react-query";
import fc from "fast-check";
import { expect, test } from "vitest";
import { flip, type Toggle } from "./toggles";

function heart(send: Toggle["send"]) {
  const queryClient = new QueryClient();
  const show = (isOn: boolean) => void queryClient.setQueryData(["liked"], isOn);
  const shown = () => queryClient.getQueryData<boolean>(["liked"])!;
  show(false);
  return {
    queryClient,
    shown,
    tap: () => flip(queryClient, { key: "car", isOn: shown(), show, send }),
  };
}

test("each tap shows at once, and the screen ends where the server does", () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom("tap", "answer", "fail")), async (steps) => {
      let stored = false;
      let answer: ((succeeds: boolean) => void) | undefined;
      const { shown, tap } = heart(async (isOn) => {
        expect(answer).toBeUndefined();
        const succeeds = await new Promise((resolve) => (answer = resolve));
        answer = undefined;
        if (!succeeds) throw new Error("Refused");
        stored = isOn;
      });
      const settle = async (succeeds: boolean) => {
        answer?.(succeeds);
        await new Promise((resolve) => setImmediate(() => resolve(undefined)));
      };

      for (const step of steps) {
        const before = shown();
        if (step === "tap") tap().catch((error) => expect(error.message).toBe("Refused"));
        else await settle(step === "answer");
        expect(shown()).toBe({ tap: !before, answer: before, fail: stored }[step]);
      }
      while (answer) await settle(true);
      expect(shown()).toBe(stored);
    }),
  ));

test("a reply that left the server before the like doesn't undo it", async () => {
  const { queryClient, shown, tap } = heart(async () => undefined);
  let arrive!: (liked: boolean) => void;
  const fetching = queryClient.fetchQuery({
    queryKey: ["liked"],
    queryFn: () => new Promise((resolve) => (arrive = resolve)),
  });
  await tap();
  arrive(false);
  await fetching;
  expect(shown()).toBe(true);
});
