import type { ErrorEvent, Exception, StackFrame } from "@sentry/react-native";

const MAX_LENGTH = 500;

/** The ways in which an engine or a library puts data into an error's text. */
const DATA = [
  /(?<=with value: ).*/gs,
  // To the last quote, as what is quoted may hold quotes itself. An open one runs to the end.
  /".*"|".*/gs,
  // Engines put the names of properties in single quotes, and those are the program's own.
  /(?<!\w)(?<!(?:reading|setting|property) )(?:'.*'|'.*)/gis,
  /\S+(?:@|%40)\S*/g,
  /(?<=\w)\?\S+/g,
  /eyJ[\w.-]+|[\w-]{32,}/g,
];

function scrubText(text: string | undefined): string | undefined {
  return DATA.reduce((rest, data) => rest?.replace(data, "[removed]"), text?.slice(0, MAX_LENGTH));
}

/** A line of an error's text can be mistaken for a frame, but has no place in a program. */
function isCode(frame: StackFrame): boolean {
  return frame.lineno !== undefined || frame.instruction_addr !== undefined;
}

function scrubException({ value, stacktrace, ...exception }: Exception): Exception {
  return {
    ...exception,
    value: scrubText(value),
    stacktrace: stacktrace && { frames: stacktrace.frames?.filter(isCode) },
  };
}

/** Keeps what broke, where and on what kind of device, and nothing about who was using it. */
export function scrubEvent({
  user,
  request,
  breadcrumbs,
  extra,
  ...event
}: ErrorEvent): ErrorEvent {
  // People name their phones after themselves.
  const { name, ...device } = event.contexts?.device ?? {};
  const browser = request?.headers?.["User-Agent"];
  return {
    ...event,
    request: browser ? { headers: { "User-Agent": browser } } : undefined,
    message: scrubText(event.message),
    exception: event.exception && { values: event.exception.values?.map(scrubException) },
    contexts: { ...event.contexts, device },
  };
}
