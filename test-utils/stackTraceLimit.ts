// React's development build captures a stack trace for each element. Jest raises V8's default limit
// of 10 frames to 100, which slows every render.
Error.stackTraceLimit = 10;
