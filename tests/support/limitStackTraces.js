// React captures a stack trace for every element, and Firestore for every request. Jest's 100 frames make that slow.
// jest-expo needs about 10 to find the package whose native module it mocks.
Error.stackTraceLimit = 10;
