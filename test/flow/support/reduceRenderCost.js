// React's development build uses these globals for every element, so this runs before React loads.

// The preset's jest.fn would record millions of calls.
performance.now = Date.now;

// Jest raises this to 100, and React captures a stack for each element.
Error.stackTraceLimit = 10;

// Only an attached debugger reads these tasks.
console.createTask = undefined;
