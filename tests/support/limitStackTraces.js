// Firestore captures a stack trace for every request, and Jest's 100 frames make that slow.
// jest-expo needs about 10 to find the package whose native module it mocks.
Error.stackTraceLimit = 10;
