import { expect, test } from "vitest";
import { scrubEvent } from "./scrub";

const scrubbed = (value) =>
  scrubEvent({ exception: { values: [{ value }] } }).exception.values[0].value;

test.each([
  ["No account for Ann.Lee+cars@example.com here", "No account for [removed] here"],
  ["Bad header Bearer eyJhbGciOi.eyJzdWIi.c2ln-_", "Bad header Bearer [removed]"],
  [
    "Can't open https://cars.test/cars?q=birthday+present",
    "Can't open https://cars.test/cars[removed]",
  ],
  [`No file /media/${"ab12".repeat(8)}/full.jpg`, "No file /media/[removed]/full.jpg"],
  ['"Meet at "Joe\'s"\nat six" is not valid JSON', "[removed] is not valid JSON"],
  [
    "Cannot create property 'seq' on string 'It's yours'",
    "Cannot create property 'seq' on string [removed]",
  ],
  [
    "Non-Error promise rejection captured with value: See you",
    "Non-Error promise rejection captured with value: [removed]",
  ],
  [`Refused "${"a long message ".repeat(100)}"`, "Refused [removed]"],
])("data is taken out of %j", (text, expected) => {
  expect(scrubbed(text)).toBe(expected);
});

test.each([
  "Cannot read properties of undefined (reading 'photoKeys')",
  "Property 'shelf' doesn't exist",
  "Maximum call stack size exceeded",
])("%j stays readable", (text) => {
  expect(scrubbed(text)).toBe(text);
});

test("an event keeps the fault and the kind of device, and loses the person", () => {
  const frame = { filename: "app:///main.jsbundle", function: "Bubble", lineno: 1, colno: 90 };
  const event = scrubEvent({
    release: "1.0.0",
    user: { id: "7", ip_address: "192.0.2.1" },
    request: {
      url: "https://cars.test/app/chat?userId=7",
      headers: { Referer: "https://cars.test/app/collectors/7", "User-Agent": "Safari" },
    },
    breadcrumbs: [{ category: "touch", message: "See you at six" }],
    extra: { __serialized__: { text: "See you at six" } },
    contexts: { device: { name: "Ann's iPhone", model: "iPhone15,2" }, os: { name: "iOS" } },
    exception: {
      values: [
        { type: "TypeError", stacktrace: { frames: [frame, { filename: "https://ann.test/" }] } },
      ],
    },
  });
  expect(event).toEqual({
    release: "1.0.0",
    request: { headers: { "User-Agent": "Safari" } },
    contexts: { device: { model: "iPhone15,2" }, os: { name: "iOS" } },
    exception: { values: [{ type: "TypeError", stacktrace: { frames: [frame] } }] },
  });
});
